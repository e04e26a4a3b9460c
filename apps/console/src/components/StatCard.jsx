export function StatCard({ label, value }) {
  return (
    <div role="group" aria-label={label} className="min-w-0 rounded-2xl border border-divider bg-card px-5 py-4">
      <p className="text-[13px] font-medium text-muted">{label}</p>
      <p className="mt-1 text-xl font-bold wrap-anywhere tabular-nums">{value}</p>
    </div>
  );
}

export function StatCardRow({ children }) {
  return <div className="grid grid-cols-[repeat(auto-fit,minmax(8.5rem,1fr))] gap-3">{children}</div>;
}
