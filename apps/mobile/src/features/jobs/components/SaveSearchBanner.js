import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { getErrorMessage } from '../../../api';
import { Banner, ErrorBanner } from '../../../components/ui';
import { usePushPermissionPrompt } from '../../notifications';
import { useSaveAlertMutation } from '../alertQueries';
import { JOB_ERROR_MESSAGES } from '../errorMessages';

/** Saves `filters` as an alert. Give it a `key` that changes with them. */
export function SaveSearchBanner({ filters }) {
  const navigation = useNavigation();
  const promptForPush = usePushPermissionPrompt();
  const saveMutation = useSaveAlertMutation();
  const saveAlert = () => saveMutation.mutate(filters, { onSuccess: () => promptForPush() });
  const alertsAction = { label: 'My alerts', onPress: () => navigation.navigate('JobAlerts') };

  if (saveMutation.isSuccess) {
    return <Banner tint="green" icon={BellRing} message="Alert saved. We’ll tell you first." action={alertsAction} />;
  }
  if (saveMutation.error) {
    const { code } = saveMutation.error;
    const action = code === 'alert_limit_reached' ? alertsAction : { label: 'Retry', onPress: saveAlert };
    return <ErrorBanner message={getErrorMessage(code, JOB_ERROR_MESSAGES)} action={action} />;
  }
  const action = { label: saveMutation.isPending ? 'Saving…' : 'Save alert', onPress: saveAlert };
  return <Banner icon={BellPlus} message="Hear about new jobs like these." action={action} />;
}
