import { TONE_CLASSES } from './tones';

export function IconTile({ icon: Icon, tone }) {
  return (
    <span className={`grid size-10 shrink-0 place-items-center rounded-xl ${TONE_CLASSES[tone]}`}>
      <Icon size={20} />
    </span>
  );
}
