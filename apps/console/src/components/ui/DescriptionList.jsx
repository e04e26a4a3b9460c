/** `entries` maps each label to its value. An entry with an empty value is omitted. */
export function DescriptionList({ entries }) {
  return (
    <dl className="divide-y divide-divider text-sm">
      {Object.entries(entries)
        .filter(([, value]) => value || value === 0)
        .map(([label, value]) => (
          <div key={label} className="grid grid-cols-[min(8.5rem,38%)_minmax(0,1fr)] gap-4 py-2.5 first:pt-0 last:pb-0">
            <dt className="text-muted">{label}</dt>
            <dd className="font-medium wrap-anywhere whitespace-pre-line">{value}</dd>
          </div>
        ))}
    </dl>
  );
}
