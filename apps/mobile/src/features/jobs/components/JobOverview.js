import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';

import { useReferenceData } from '../../../api';
import { Avatar, Card, Divider, Row, Stack, Text } from '../../../components/ui';
import { useTheme } from '../../../theme';
import { formatTimeAgo } from '../../../utils/dates';
import { formatCategory, formatDeadline, formatEmployer, formatJobType, formatWorkplace } from '../labels';
import { JobPay } from './JobCard';

function JobFact({ icon: Icon, children }) {
  return (
    <Row>
      <Icon size={16} color={useTheme().colors.muted} />
      <Text style={{ flex: 1 }}>{children}</Text>
    </Row>
  );
}

export function JobOverview({ job }) {
  const { categories } = useReferenceData().jobs;
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Avatar name={formatEmployer(job)} size={56} />
        <Stack fill style={{ alignSelf: 'center' }}>
          <Text variant="section" weight="bold" role="heading">
            {job.title}
          </Text>
          <Text variant="small" color="muted">
            {`${formatEmployer(job)} · ${formatTimeAgo(job.createdAt)}`}
          </Text>
        </Stack>
      </Row>
      <JobPay job={job} variant="heading" />
      <Divider />
      <Stack gap="sm">
        <JobFact icon={MapPin}>{formatWorkplace(job)}</JobFact>
        <JobFact icon={Clock}>
          {[formatJobType(job), formatCategory(job, categories)].filter(Boolean).join(' · ')}
        </JobFact>
        <JobFact icon={CalendarClock}>{job.isOpen === false ? 'Closed' : formatDeadline(job)}</JobFact>
      </Stack>
    </Card>
  );
}
