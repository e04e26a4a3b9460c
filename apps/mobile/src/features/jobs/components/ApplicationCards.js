import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { memo } from 'react';

import { Avatar, Card, Row, Stack, Text } from '../../../components/ui';
import { useTheme } from '../../../theme';
import { formatTimeAgo } from '../../../utils/dates';
import { VerifiedIcon } from '../../safety';
import { describeCv } from '../labels';
import { ApplicantBadge, ApplicationBadges } from './ApplicationStatus';

/** An application as its applicant sees it. */
export function ApplicationCard({ application, onPress }) {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={application.employerName} />
        <Stack fill>
          <Text weight="semibold" numberOfLines={2}>
            {application.jobTitle}
          </Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {application.employerName}
          </Text>
        </Stack>
      </Row>
      <Row wrap justify="space-between">
        <ApplicationBadges application={application} />
        <Text variant="caption" color="muted">
          {formatTimeAgo(application.createdAt)}
        </Text>
      </Row>
    </Card>
  );
}

/** An application as the job's poster sees it: the start of the letter and the size of the CV, before any download. */
export const ApplicantCard = memo(function ApplicantCard({ application }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { applicant } = application;
  return (
    <Card onPress={() => navigation.navigate('ApplicationDetail', { applicationId: application.id })}>
      <Row gap="md">
        <Avatar name={applicant.name} />
        <Stack fill>
          <Row gap="xs">
            <Text weight="semibold" numberOfLines={1} style={{ flexShrink: 1 }}>
              {applicant.name}
            </Text>
            {applicant.isIdentityVerified && <VerifiedIcon kind="identity" />}
          </Row>
          <Text variant="small" color="muted">
            {formatTimeAgo(application.createdAt)}
          </Text>
        </Stack>
        <ApplicantBadge application={application} />
      </Row>
      <Text numberOfLines={3}>{application.coverLetter.replace(/\s+/g, ' ')}</Text>
      <Row>
        <FileText size={16} color={colors.muted} />
        <Text variant="small" color="muted">{`CV · ${describeCv(application.cv)}`}</Text>
      </Row>
    </Card>
  );
});
