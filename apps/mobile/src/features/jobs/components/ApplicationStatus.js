import { Badge, Chip, ChipRow, Row } from '../../../components/ui';

const STATUS_BADGES = {
  pending: { label: 'Pending', tint: 'amber' },
  accepted: { label: 'Accepted', tint: 'green' },
  rejected: { label: 'Rejected', tint: 'rose' },
};

/** The status as its applicant sees it. */
export function ApplicationBadges({ application }) {
  return (
    <Row wrap style={{ gap: 6 }}>
      <Badge {...STATUS_BADGES[application.status]} />
      {application.status === 'pending' && application.viewedAt && <Badge label="Viewed" tint="blue" />}
      {!application.isJobOpen && <Badge label="Job closed" />}
    </Row>
  );
}

/** The status as the job's poster sees it. */
export function ApplicantBadge({ application }) {
  return application.viewedAt ? <Badge {...STATUS_BADGES[application.status]} /> : <Badge label="New" tint="blue" />;
}

export function StatusFilter({ status, onChange }) {
  return (
    <ChipRow>
      <Chip label="All" isSelected={status === null} onPress={() => onChange(null)} />
      {Object.entries(STATUS_BADGES).map(([value, { label }]) => (
        <Chip key={value} label={label} isSelected={status === value} onPress={() => onChange(value)} />
      ))}
    </ChipRow>
  );
}
