import { darkColors } from '@ojaiki/shared';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';

import { Row, Stack, Text } from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';

const CHART_HEIGHT = 56;
const EMPTY_BAR_HEIGHT = 3;

// With the year, the labels do not fit one line.
function formatAxisDay(day) {
  return isToday(parseISO(day)) ? 'Today' : format(parseISO(day), 'd MMM');
}

function AxisLabel(props) {
  return <Text variant="caption" color="muted" {...props} />;
}

export function ApprovalsChart({ days }) {
  const styles = useStyles();
  const maxCount = Math.max(...days.map((day) => day.approvedCount));
  const description = days.map(({ day, approvedCount }) => `${formatDate(day)}: ${approvedCount}`).join(', ');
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
      <Row align="flex-start">
        <AxisLabel>{formatAxisDay(days[0].day)}</AxisLabel>
        <AxisLabel align="center" style={{ flex: 1 }}>
          Approved each day
        </AxisLabel>
        <AxisLabel>{formatAxisDay(days.at(-1).day)}</AxisLabel>
      </Row>
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flex: 1, height: EMPTY_BAR_HEIGHT, borderRadius: spacing.xs, backgroundColor: colors.divider },
  earlierDay: { backgroundColor: darkColors.link, opacity: 0.45 },
  lastDay: { backgroundColor: colors.primary },
}));
