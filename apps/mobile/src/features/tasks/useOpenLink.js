import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../stores/toast';

export function useOpenLink() {
  const { links } = useServices();
  return (url) =>
    links.openUrl(url).catch(() => showToast({ message: 'Your phone couldn’t open that link.', isError: true }));
}
