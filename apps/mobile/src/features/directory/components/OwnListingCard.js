import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';

import { Avatar, Button, Card, IconTile, ListRow, Row, RowGroup, Stack, SwitchRow, Text } from '../../../components/ui';
import { formatLocation } from '../../locations';
import { HiddenNotice } from '../../safety';
import { PROFILE_KINDS } from '../profileKinds';
import { usePauseProfileMutation } from '../queries';
import { useOpenListingForm } from '../useOpenListingForm';

const VERIFICATION_ROWS = {
  none: { title: 'Get verified', subtitle: 'A badge helps clients trust you', tint: 'neutral' },
  requested: { title: 'Verification in review', subtitle: 'We’ll tell you when it’s decided', tint: 'amber' },
  verified: { title: 'Verified', subtitle: 'Your listing shows the badge', tint: 'blue' },
  rejected: { title: 'Verification declined', subtitle: 'See why, and try again', tint: 'rose' },
};

export function NewListingCard({ kind }) {
  const openListingForm = useOpenListingForm();
  const { icon, tint, pitch, createLabel } = PROFILE_KINDS[kind];
  return (
    <Card gap="lg">
      <Row gap="md">
        <IconTile icon={icon} tint={tint} size={48} />
        <Stack fill>
          <Text color="muted">{pitch}</Text>
        </Stack>
      </Row>
      <Button label={createLabel} onPress={() => openListingForm(kind)} />
    </Card>
  );
}

export function OwnListingCard({ profile }) {
  const navigation = useNavigation();
  const openListingForm = useOpenListingForm();
  const pauseMutation = usePauseProfileMutation(profile.kind);
  const { tint, directoryTitle } = PROFILE_KINDS[profile.kind];
  const isPaused = pauseMutation.isPending ? pauseMutation.variables : profile.isPaused;
  const routeParams = { profileId: profile.id };
  return (
    <>
      {profile.hiddenAt && <HiddenNotice reason={profile.hiddenReason} hiddenAt={profile.hiddenAt} />}
      <RowGroup>
        <ListRow
          title={profile.title}
          subtitle={`${profile.trade} · ${formatLocation(profile)}`}
          leading={<Avatar name={profile.name} tint={tint} size={40} />}
          onPress={() => navigation.navigate('ServiceProfile', routeParams)}
        />
        <ListRow title="Edit listing" icon={Pencil} onPress={() => openListingForm(profile.kind)} />
        <ListRow
          {...VERIFICATION_ROWS[profile.verificationStatus]}
          icon={BadgeCheck}
          onPress={() => navigation.navigate('VerifyListing', routeParams)}
        />
        <SwitchRow
          title={`Show in ${directoryTitle}`}
          subtitle={isPaused ? 'Paused. Only you can see it' : 'Turn off when you’re fully booked'}
          icon={Eye}
          value={!isPaused}
          disabled={pauseMutation.isPending}
          onValueChange={(isShown) => pauseMutation.mutate(!isShown)}
        />
      </RowGroup>
    </>
  );
}
