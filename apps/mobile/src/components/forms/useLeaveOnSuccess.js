import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { showToast } from '../../stores/toast';

/**
 * Goes back and shows `message` once `mutation` succeeds. It waits for the render that follows, because until then
 * the form still asks whether to discard its changes.
 */
export function useLeaveOnSuccess(mutation, message) {
  const navigation = useNavigation();
  const leaveScreen = useEffectEvent(() => {
    navigation.goBack();
    showToast({ message });
  });
  useEffect(() => {
    if (mutation.isSuccess) leaveScreen();
  }, [mutation.isSuccess]);
}
