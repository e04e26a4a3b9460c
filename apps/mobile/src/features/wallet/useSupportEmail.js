import { useReferenceData } from '../../api';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../stores/toast';

/** Returns a function that starts an email to support, or shows the address if the phone has no mail app. */
export function useSupportEmail() {
  const { links } = useServices();
  const { supportEmail } = useReferenceData().accounts;
  return (subject) =>
    links
      .openUrl(`mailto:${supportEmail}?subject=${encodeURIComponent(subject)}`)
      .catch(() => showToast({ message: `Email us at ${supportEmail}.` }));
}
