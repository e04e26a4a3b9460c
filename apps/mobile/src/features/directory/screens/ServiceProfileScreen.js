import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Banner, Button, Chip, DetailScreen, IconButton, Row, Section, Text } from '../../../components/ui';
import { useUserId } from '../../../stores/session';
import { ContactBar, MemberCard, useShareListing } from '../../members';
import { HiddenNotice, SafetyMenu, ScamWarning } from '../../safety';
import { PortfolioGallery } from '../components/PortfolioGallery';
import { ProfileHeader } from '../components/ProfileHeader';
import { PROFILE_KINDS } from '../profileKinds';
import { useProfileQuery } from '../queries';
import { useOpenListingForm } from '../useOpenListingForm';

// A cached list row has no owner, contact details, bio or photos.
export function ServiceProfileScreen({ route }) {
  const userId = useUserId();
  const shareListing = useShareListing();
  const openListingForm = useOpenListingForm();
  const profileQuery = useProfileQuery(route.params.profileId);
  const isOwn = profileQuery.data?.owner?.id === userId;

  function renderActions({ id, name, trade, owner, isPaused, hiddenAt }) {
    const listing = { path: `profiles/${id}`, title: `${name} (${trade})` };
    return (
      <>
        {!isPaused && !hiddenAt && <IconButton icon={Share} label="Share" onPress={() => shareListing(listing)} />}
        {owner && <SafetyMenu targetType="profile" targetId={id} owner={owner} />}
      </>
    );
  }

  function renderFooter({ kind, title, contact }) {
    if (!isOwn) return <ContactBar contact={contact} listingTitle={title} />;
    return <Button label="Edit listing" icon={Pencil} variant="secondary" onPress={() => openListingForm(kind)} />;
  }

  return (
    <DetailScreen
      title={PROFILE_KINDS[profileQuery.data?.kind]?.label ?? 'Profile'}
      query={profileQuery}
      {...{ renderActions, renderFooter }}
    >
      {(profile) => (
        <>
          {profile.hiddenAt && <HiddenNotice reason={profile.hiddenReason} hiddenAt={profile.hiddenAt} />}
          {profile.isPaused && <Banner tint="amber" icon={Pause} message="Paused. Only you can see this listing." />}
          {profile.isScamFlagged && <ScamWarning isOwn={isOwn} />}
          <ProfileHeader profile={profile} />
          <Section title="Skills">
            <Row wrap>
              {profile.skills.map((skill) => (
                <Chip key={skill} label={skill} />
              ))}
            </Row>
          </Section>
          {profile.photos?.length > 0 && (
            <PortfolioGallery title={PROFILE_KINDS[profile.kind].photosLabel} photos={profile.photos} />
          )}
          {profile.bio ? (
            <Section title="About">
              <Text selectable>{profile.bio}</Text>
            </Section>
          ) : null}
          {profile.owner && <MemberCard member={profile.owner} />}
          {!isOwn && (
            <Banner icon={ShieldCheck} message="Agree on the price first, and see the work before you pay in full." />
          )}
        </>
      )}
    </DetailScreen>
  );
}
