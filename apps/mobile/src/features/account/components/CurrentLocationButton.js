import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';

import { useReferenceData } from '../../../api';
import { Banner, Button } from '../../../components/ui';
import { useServices } from '../../../services/ServicesContext';
import { matchAddress } from '../matchAddress';

/** Calls `onLocate` with the phone's `{ state, city }`. A refusal or a failure changes nothing. */
export function CurrentLocationButton({ onLocate }) {
  const { location, links } = useServices();
  const { states } = useReferenceData().locations;
  const mutation = useMutation({
    mutationFn: async () => {
      const { isGranted, address } = await location.getCurrentAddress();
      return { isGranted, match: matchAddress(states, address) };
    },
    onSuccess: ({ match }) => match && onLocate(match),
  });

  function renderNotice() {
    if (mutation.data?.isGranted === false) {
      const action = { label: 'Open settings', onPress: () => links.openSettings() };
      return <Banner tint="neutral" message="Location is off for Ojaiki. You can pick yours above." action={action} />;
    }
    const hasFailed = mutation.isError || mutation.data?.match === null;
    return hasFailed && <Banner tint="neutral" message="We couldn’t find your state. You can pick it above." />;
  }

  return (
    <>
      <Button
        variant="link"
        icon={LocateFixed}
        label="Use my current location"
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate()}
        style={{ alignSelf: 'flex-start' }}
      />
      {renderNotice()}
    </>
  );
}
