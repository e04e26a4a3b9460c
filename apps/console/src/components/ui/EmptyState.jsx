import { RingPattern } from './Brand';
import { IconTile } from './IconTile';

export function EmptyState({ icon, tone = 'green', title, description, action, role }) {
  return (
    <div role={role} className="flex flex-col items-center px-6 pt-8 pb-12 text-center">
      <div className="relative grid size-36 place-items-center">
        <RingPattern className="absolute inset-0 text-divider" />
        <span className="relative">
          <IconTile icon={icon} tone={tone} />
        </span>
      </div>
      <h3 className="mt-3 text-[17px] font-semibold">{title}</h3>
      <p className="mt-1 max-w-sm text-sm text-muted">{description}</p>
      {action && <div className="mt-5">{action}</div>}
    </div>
  );
}
