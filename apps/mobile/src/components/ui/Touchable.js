import { Pressable } from 'react-native';

/** The base of every control: a button, unless `role` says otherwise, that dims while pressed or disabled. */
export function Touchable({ label, disabled, style, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }, disabled && { opacity: 0.5 }]}
      {...props}
    />
  );
}
