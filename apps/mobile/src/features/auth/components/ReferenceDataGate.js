import { useReferenceDataQuery } from '../../../api';
import { hasQueryContent, QueryFallbackScreen } from '../../../components/ui';

/** The signed-out navigator does not wait for the reference data, so a form that needs its limits waits here. */
export function ReferenceDataGate({ children }) {
  const query = useReferenceDataQuery();
  return hasQueryContent(query) ? children : <QueryFallbackScreen title="" query={query} />;
}
