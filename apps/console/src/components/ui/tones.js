// Tailwind generates only the class names that appear whole in the source.
export const TONE_CLASSES = {
  green: 'bg-green-tint text-green',
  blue: 'bg-blue-tint text-blue',
  violet: 'bg-violet-tint text-violet',
  orange: 'bg-orange-tint text-orange',
  rose: 'bg-rose-tint text-rose',
  amber: 'bg-amber-tint text-amber',
  neutral: 'bg-neutral-tint text-neutral',
};
