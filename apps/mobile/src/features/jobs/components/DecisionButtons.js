import { useState } from 'react';

import { useAccount, useIsOnline } from '../../../api';
import { Button, ConfirmSheet, Row } from '../../../components/ui';
import { useDecideApplicationMutation } from '../applicationQueries';

const DECISIONS = {
  rejected: {
    label: 'Reject',
    variant: 'dangerSecondary',
    consequence: 'We’ll tell them kindly that they weren’t successful this time.',
  },
  accepted: {
    label: 'Accept',
    variant: 'primary',
    consequence: 'We’ll tell them, and show them the contact details on your profile.',
  },
};
const NO_CONTACT_CONSEQUENCE = 'We’ll tell them. Your profile has no contact details, so you’ll need to contact them.';

/** Offers each decision that the application does not already have. */
export function DecisionButtons({ application }) {
  const isOnline = useIsOnline();
  const decideMutation = useDecideApplicationMutation(application.id);
  const [chosenStatus, setChosenStatus] = useState(null);
  const decision = DECISIONS[chosenStatus];
  const { phoneNumber, whatsappNumber, contactEmail } = useAccount();
  const isReachable = Boolean(phoneNumber || whatsappNumber || contactEmail);

  function closeSheet() {
    setChosenStatus(null);
    decideMutation.reset();
  }

  return (
    <Row gap="md">
      {Object.entries(DECISIONS)
        .filter(([status]) => status !== application.status)
        .map(([status, { label, variant }]) => (
          <Button
            key={status}
            fill
            label={application.status === 'pending' ? label : `${label} instead`}
            variant={variant}
            disabled={!isOnline}
            onPress={() => setChosenStatus(status)}
          />
        ))}
      {decision && (
        <ConfirmSheet
          isOpen
          title={`${decision.label} ${application.applicant.name}?`}
          subtitle={chosenStatus === 'accepted' && !isReachable ? NO_CONTACT_CONSEQUENCE : decision.consequence}
          confirmLabel={`${decision.label} applicant`}
          isDestructive={chosenStatus === 'rejected'}
          mutation={decideMutation}
          onConfirm={() => decideMutation.mutate(chosenStatus, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
