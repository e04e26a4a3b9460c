import { TONE_CLASSES } from './tones';

const TONES = ['green', 'blue', 'violet', 'orange', 'rose', 'amber'];

export function Avatar({ name, isLarge }) {
  const initials = name.split(/\s+/, 2).map(([firstCharacter]) => firstCharacter);
  const sizeClasses = isLarge ? 'size-14 rounded-2xl text-lg' : 'size-9 rounded-xl text-xs';
  return (
    <span
      aria-hidden
      className={`grid shrink-0 place-items-center font-bold uppercase ${sizeClasses} ${TONE_CLASSES[TONES[name.length % TONES.length]]}`}
    >
      {initials.join('')}
    </span>
  );
}
