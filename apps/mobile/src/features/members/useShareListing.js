import { useServices } from '../../services/ServicesContext';

/** Returns a function that opens the share sheet with the link to `path`, such as `products/${id}`. */
export function useShareListing() {
  const { apiUrl, shareText } = useServices();
  return ({ path, title }) => shareText(`${title} on Ojaiki\n${apiUrl}/${path}`);
}
