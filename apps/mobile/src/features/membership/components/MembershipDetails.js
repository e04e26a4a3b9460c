import { formatNaira } from '@ojaiki/shared';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Wrench from 'lucide-react-native/icons/wrench';

import { Card, ListRow, Row, RowGroup, Section, Statistic, Text } from '../../../components/ui';

const BENEFITS = [
  { title: 'Do paid tasks', subtitle: 'Get paid when your proof is approved', icon: CircleCheckBig, tint: 'green' },
  { title: 'Post jobs and gigs', subtitle: 'Receive applications with CVs', icon: Briefcase, tint: 'blue' },
  { title: 'List your skills or business', subtitle: 'Be found in Hire and Artisans', icon: Wrench, tint: 'orange' },
];

export function Benefits() {
  return (
    <RowGroup>
      {BENEFITS.map((benefit) => (
        <ListRow key={benefit.title} {...benefit} />
      ))}
    </RowGroup>
  );
}

export function OpenTaskTotals({ taskCount, totalRewardKobo, isLowerBound }) {
  const suffix = isLowerBound ? '+' : '';
  return (
    <Section title="Open to you right now">
      <Card>
        <Row gap="xl" align="flex-start">
          <Statistic
            value={taskCount.toLocaleString('en-US') + suffix}
            label={taskCount === 1 && !isLowerBound ? 'Open task' : 'Open tasks'}
          />
          <Statistic fill value={formatNaira(totalRewardKobo) + suffix} label="Rewards in total" color="link" />
        </Row>
        <Text variant="small" color="muted">
          Tasks come and go, and each proof must be approved. Membership does not promise any income.
        </Text>
      </Card>
    </Section>
  );
}
