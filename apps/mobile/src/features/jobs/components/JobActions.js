import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';

import { useIsOnline } from '../../../api';
import { ActionSheet, Button, ConfirmSheet, IconButton, Text } from '../../../components/ui';
import { useMembershipGate } from '../../membership';
import { useCloseJobMutation } from '../queries';

/** The poster's menu: edit or close an open job, or post a closed one again. */
export function PosterMenu({ job }) {
  const navigation = useNavigation();
  const requireMembership = useMembershipGate();
  const closeMutation = useCloseJobMutation(job.id);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const openJobActions = [
    { title: 'Edit', icon: Pencil, onPress: () => navigation.navigate('EditJob', { job }) },
    { title: `Close this ${job.kind}`, icon: CircleX, isDestructive: true, onPress: () => setOpenSheet('close') },
  ];
  const repostAction = {
    title: 'Post again',
    subtitle: 'Start a new post from this one',
    icon: RotateCw,
    onPress: () => requireMembership(() => navigation.navigate('PostJob', { sourceJob: job })),
  };
  return (
    <>
      <IconButton icon={Ellipsis} label="Manage post" onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title="Manage post"
        actions={job.isOpen ? openJobActions : [repostAction]}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'close'}
        title={`Close this ${job.kind}?`}
        subtitle="Nobody else can apply. You keep the applications that you have, and can still reply to them."
        confirmLabel={`Close ${job.kind}`}
        isDestructive
        mutation={closeMutation}
        onConfirm={() => closeMutation.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}

/** The main action of a job: see its applicants, see one's own application, or apply. */
export function JobFooter({ job, isOwnJob }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  if (isOwnJob) {
    return <Button label="See applicants" onPress={() => navigation.navigate('Applicants', { jobId: job.id })} />;
  }
  if (job.applicationId) {
    const openApplication = () => navigation.navigate('ApplicationDetail', { applicationId: job.applicationId });
    return <Button label="See your application" variant="secondary" onPress={openApplication} />;
  }
  const closedReason = job.isOpen === false && `This ${job.kind} is no longer taking applications.`;
  const disabledReason = closedReason || (!isOnline && 'You need to be online to apply.');
  return (
    <>
      {disabledReason && (
        <Text variant="small" color="muted" align="center">
          {disabledReason}
        </Text>
      )}
      <Button
        label="Apply"
        disabled={Boolean(disabledReason)}
        onPress={() => navigation.navigate('Apply', { jobId: job.id })}
      />
    </>
  );
}
