import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useReferenceData } from '../../../api';
import { AmountText, Avatar, Badge, Card, Row, Stack, Text } from '../../../components/ui';
import { textVariants } from '../../../theme';
import { formatTimeAgo } from '../../../utils/dates';
import {
  describePay,
  formatCategory,
  formatDeadline,
  formatEmployer,
  formatJobType,
  formatWorkplace,
  isClosingSoon,
} from '../labels';

const MAX_TAG_COUNT = 3;

/** A gig shows its skills. A job shows its category first. */
function listTags(job, categories) {
  const category = job.kind === 'job' && formatCategory(job, categories);
  return [...new Set([formatJobType(job), category, ...job.skills].filter(Boolean))].slice(0, MAX_TAG_COUNT);
}

export function JobHeading({ job }) {
  return (
    <Row gap="md">
      <Avatar name={formatEmployer(job)} />
      <Stack fill>
        <Text weight="semibold" numberOfLines={2}>
          {job.title}
        </Text>
        <Row gap="xs">
          <Text variant="small" color="muted" numberOfLines={1} style={styles.shrink}>
            {formatEmployer(job)}
          </Text>
          <Text variant="small" color="muted" numberOfLines={1} style={styles.workplace}>
            {`· ${formatWorkplace(job)}`}
          </Text>
        </Row>
      </Stack>
    </Row>
  );
}

export function JobPay({ job, variant = 'body' }) {
  const { amount, unit } = describePay(job);
  // Spans on one line share a line height on a phone, and the smaller one would clip the amount.
  const { lineHeight } = textVariants[variant];
  return (
    <Text variant="small" color="muted" style={[styles.shrink, { lineHeight }]}>
      {amount && <AmountText variant={variant}>{`${amount} `}</AmountText>}
      {unit}
    </Text>
  );
}

export const JobCard = memo(function JobCard({ job }) {
  const navigation = useNavigation();
  const { categories } = useReferenceData().jobs;
  return (
    <Card onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}>
      <JobHeading job={job} />
      <Row wrap style={{ gap: 6 }}>
        {job.isScamFlagged && <Badge label="Possible scam" tint="amber" />}
        {listTags(job, categories).map((tag) => (
          <Badge key={tag} label={tag} />
        ))}
      </Row>
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <JobPay job={job} />
        <Text variant="caption" color="muted">
          {isClosingSoon(job) ? formatDeadline(job) : formatTimeAgo(job.createdAt)}
        </Text>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ shrink: { flexShrink: 1 }, workplace: { flexShrink: 0, maxWidth: '60%' } });
