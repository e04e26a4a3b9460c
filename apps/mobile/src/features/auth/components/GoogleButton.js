import googleLogo from '@iconify-icons/logos/google-icon';
import { useNavigation } from '@react-navigation/native';

import { getErrorMessage, useIsOnline } from '../../../api';
import { Button, createLogoIcon, ErrorBanner, Stack } from '../../../components/ui';
import { useServices } from '../../../services/ServicesContext';
import { startSession } from '../../../stores/session';
import { AUTH_ERROR_MESSAGES } from '../errorMessages';
import { signInWithGoogle, useSessionMutation } from '../queries';

const GoogleIcon = createLogoIcon(googleLogo);
const ROUTE_NAMES_BY_OUTCOME = { sign_up_required: 'GoogleSignUp', link_required: 'GoogleLink' };

/** `getReferralCode` supplies a code that the user has already entered, for a first sign-in. */
export function GoogleButton({ getReferralCode }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { googleSignIn } = useServices();

  async function chooseAccount(body) {
    const idToken = await googleSignIn.requestIdToken();
    return idToken && { idToken, ...(await signInWithGoogle({ ...body, idToken })) };
  }

  function handleResult(result) {
    if (!result) return;
    const { outcome, session, ...googleAccount } = result;
    if (session) startSession(session);
    else navigation.navigate(ROUTE_NAMES_BY_OUTCOME[outcome], { ...googleAccount, referralCode: getReferralCode?.() });
  }

  const mutation = useSessionMutation(chooseAccount, { onSuccess: handleResult });
  return (
    <Stack gap="sm">
      <Button
        variant="secondary"
        label="Continue with Google"
        icon={GoogleIcon}
        isBusy={mutation.isPending}
        disabled={!isOnline}
        onPress={() => mutation.mutate()}
      />
      {mutation.error && <ErrorBanner message={getErrorMessage(mutation.error.code, AUTH_ERROR_MESSAGES)} />}
    </Stack>
  );
}
