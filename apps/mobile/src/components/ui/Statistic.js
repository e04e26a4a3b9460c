import { Stack } from './Layout';
import { AmountText, Text } from './Text';

export function Statistic({ label, value, color, labelColor = 'muted', fill }) {
  return (
    <Stack accessible aria-label={`${label}: ${value}`} fill={fill}>
      <AmountText variant="heading" color={color}>
        {value}
      </AmountText>
      <Text variant="small" color={labelColor}>
        {label}
      </Text>
    </Stack>
  );
}
