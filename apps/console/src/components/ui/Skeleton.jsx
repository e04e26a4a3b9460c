const SKELETON_ROW_COUNT = 6;

function SkeletonBlock({ className }) {
  return <div className={`animate-pulse rounded-lg bg-neutral-tint ${className}`} />;
}

export function TableSkeleton() {
  return (
    <div role="progressbar" aria-label="Loading" className="divide-y divide-divider">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <div key={index} className="flex items-center gap-4 px-5 py-3.5">
          <SkeletonBlock className="size-9" />
          <SkeletonBlock className="h-3.5 w-1/3" />
          <SkeletonBlock className="ml-auto h-3.5 w-1/6" />
          <SkeletonBlock className="h-3.5 w-1/12" />
        </div>
      ))}
    </div>
  );
}

export function PageSkeleton() {
  return (
    <div role="progressbar" aria-label="Loading" className="space-y-5">
      <SkeletonBlock className="h-9 w-1/3" />
      <div className="grid gap-5 lg:grid-cols-3">
        <SkeletonBlock className="h-80 lg:col-span-2" />
        <SkeletonBlock className="h-80" />
      </div>
    </div>
  );
}
