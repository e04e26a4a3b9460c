import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useReferenceData } from '../../../api';
import { AmountText, Avatar, Badge, Card, Row, Stack, Text } from '../../../components/ui';
import { formatTimeAgo } from '../../../utils/dates';
import {
  describePay,
  formatDeadline,
  formatEmployer,
  formatJobType,
  formatWorkplace,
  getOptionLabel,
  isClosingSoon,
} from '../labels';

const MAX_TAG_COUNT = 3;

export function JobHeading({ job }) {
  return (
    <Row gap="md">
      <Avatar name={formatEmployer(job)} />
      <Stack fill>
        <Text weight="semibold" numberOfLines={2}>
          {job.title}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {`${formatEmployer(job)} · ${formatWorkplace(job)}`}
        </Text>
      </Stack>
    </Row>
  );
}

export function JobPay({ job, variant = 'body' }) {
  const { amount, unit } = describePay(job);
  return (
    <Text variant="small" color="muted" style={styles.pay}>
      {amount && <AmountText variant={variant}>{`${amount} `}</AmountText>}
      {unit}
    </Text>
  );
}

export const JobCard = memo(function JobCard({ job }) {
  const navigation = useNavigation();
  const { categories } = useReferenceData().jobs;
  const category = job.kind === 'job' || job.skills.length < 2 ? [getOptionLabel(categories, job.category)] : [];
  const tags = [...new Set([formatJobType(job), ...category, ...job.skills])].slice(0, MAX_TAG_COUNT);
  return (
    <Card onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}>
      <JobHeading job={job} />
      <Row wrap style={styles.tags}>
        {job.isScamFlagged && <Badge label="Take care" tint="amber" />}
        {tags.map((tag) => (
          <Badge key={tag} label={tag} />
        ))}
      </Row>
      <Row wrap justify="space-between" style={styles.footer}>
        <JobPay job={job} />
        <Text variant="caption" color="muted">
          {isClosingSoon(job) ? formatDeadline(job) : formatTimeAgo(job.createdAt)}
        </Text>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ pay: { flexShrink: 1 }, tags: { gap: 6 }, footer: { rowGap: 0 } });
