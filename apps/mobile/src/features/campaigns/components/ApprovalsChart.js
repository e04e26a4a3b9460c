import { darkColors } from '@ojaiki/shared';
import { View } from 'react-native';

import { Row, Stack, Text } from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';
import { formatDate, formatDay } from '../../../utils/dates';

const CHART_HEIGHT = 56;
const EMPTY_BAR_HEIGHT = 3;

export function ApprovalsChart({ days }) {
  const styles = useStyles();
  const maxCount = Math.max(...days.map((day) => day.approvedCount));
  const description = days.map(({ day, approvedCount }) => `${formatDate(day)}: ${approvedCount}`).join(', ');
  const labels = [formatDate(days[0].day), 'Approved each day', formatDay(days.at(-1).day)];
  return (
    <Stack accessible role="img" aria-label={`Approved each day. ${description}`} gap="sm">
      <Row gap="xs" align="flex-end">
        {days.map(({ day, approvedCount }, index) => (
          <View
            key={day}
            style={[
              styles.bar,
              approvedCount > 0 && { height: Math.max((approvedCount / maxCount) * CHART_HEIGHT, spacing.sm) },
              approvedCount > 0 && (index === days.length - 1 ? styles.lastDay : styles.earlierDay),
            ]}
          />
        ))}
      </Row>
      <Row justify="space-between">
        {labels.map((label) => (
          <Text key={label} variant="caption" color="muted">
            {label}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flex: 1, height: EMPTY_BAR_HEIGHT, borderRadius: spacing.xs, backgroundColor: colors.divider },
  earlierDay: { backgroundColor: darkColors.link, opacity: 0.45 },
  lastDay: { backgroundColor: colors.primary },
}));
