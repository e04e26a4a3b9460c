export function Brand() {
  return (
    <span className="flex items-center gap-2.5">
      <img src="/favicon.svg" alt="" className="size-8" />
      <span className="text-[17px] font-bold tracking-tight">Ojaiki</span>
      <span className="text-[13px] font-medium opacity-75">Staff</span>
    </span>
  );
}

const RING_RADII = [26, 38, 50, 62, 74, 86, 98];

/** Concentric rings after àdìrẹ cloth, drawn in the current text colour. */
export function RingPattern({ className }) {
  return (
    <svg
      viewBox="0 0 200 200"
      aria-hidden
      fill="none"
      stroke="currentColor"
      strokeLinecap="round"
      className={className}
    >
      {RING_RADII.map((radius, index) =>
        index % 2 === 0 ? (
          <circle
            key={radius}
            cx="100"
            cy="100"
            r={radius}
            strokeWidth="2.5"
            pathLength={radius}
            strokeDasharray="0 1"
          />
        ) : (
          <circle key={radius} cx="100" cy="100" r={radius} strokeWidth="0.6" />
        ),
      )}
    </svg>
  );
}
