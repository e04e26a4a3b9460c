import { AmountText, Stack, Text } from '../../../components/ui';

export function Statistic({ label, value, color, fill }) {
  return (
    <Stack accessible aria-label={`${label}: ${value}`} fill={fill}>
      <AmountText variant="heading" color={color}>
        {value}
      </AmountText>
      <Text variant="small" color="muted">
        {label}
      </Text>
    </Stack>
  );
}
