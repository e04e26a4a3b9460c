import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Crown from 'lucide-react-native/icons/crown';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { memo } from 'react';
import { View } from 'react-native';

import { IconTile, Row, Stack, Text, Touchable } from '../../../components/ui';
import { createStyles, radii, spacing } from '../../../theme';
import { formatTime } from '../../../utils/dates';
import { useOpenNotification } from '../useOpenNotification';

const TILES_BY_KIND = {
  task_approved: { icon: CircleCheckBig, tint: 'green' },
  task_rejected: { icon: CircleX, tint: 'rose' },
  dispute_result: { icon: Scale, tint: 'blue' },
  proofs_waiting: { icon: Megaphone, tint: 'amber' },
  review_reminder: { icon: Clock, tint: 'amber' },
  campaign_finished: { icon: Megaphone, tint: 'green' },
  funding: { icon: ArrowDownLeft, tint: 'green' },
  payout: { icon: ArrowUpRight, tint: 'green' },
  withdrawal_failed: { icon: CircleAlert, tint: 'rose' },
  wallet_adjustment: { icon: CircleAlert, tint: 'amber' },
  referral_bonus: { icon: Gift, tint: 'violet' },
  new_job: { icon: Briefcase, tint: 'blue' },
  application_update: { icon: FileText, tint: 'blue' },
  new_applicant: { icon: FileText, tint: 'blue' },
  job_closing: { icon: Clock, tint: 'blue' },
  membership: { icon: Crown, tint: 'amber' },
  verification_result: { icon: BadgeCheck, tint: 'blue' },
  moderation: { icon: Flag, tint: 'rose' },
  security: { icon: ShieldCheck, tint: 'neutral' },
};

export const NotificationRow = memo(function NotificationRow({ notification }) {
  const styles = useStyles();
  const openNotification = useOpenNotification();
  const { kind, title, body, createdAt, readAt } = notification;
  const time = formatTime(createdAt);

  return (
    <Touchable
      label={`${readAt ? '' : 'Unread. '}${title}. ${body} ${time}`}
      onPress={() => openNotification(notification)}
      style={styles.row}
    >
      <IconTile icon={Bell} {...TILES_BY_KIND[kind]} />
      <Stack fill style={styles.text}>
        <Row align="flex-start">
          <Text weight={readAt ? 'medium' : 'bold'} numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {!readAt && <View style={styles.unreadDot} />}
        </Row>
        <Text variant="small" color={readAt ? 'muted' : 'text'}>
          {body}
        </Text>
        <Text variant="caption" color="muted">
          {time}
        </Text>
      </Stack>
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { gap: 2 },
  title: { flex: 1 },
  unreadDot: { width: 8, height: 8, marginTop: 7, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
