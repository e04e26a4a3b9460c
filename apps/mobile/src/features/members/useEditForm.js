import { useEffect, useEffectEvent } from 'react';

import { useAppForm } from '../../components/forms';

/**
 * useAppForm for a `confirmDiscard` form. Leaving such a form either saves or discards its changes, so its draft
 * serves only to survive process death, and is deleted on unmounting unless `keepsDraft`.
 */
export function useEditForm({ keepsDraft = false, ...formOptions }) {
  const { form, deleteFormDraft } = useAppForm(formOptions);
  const deleteDraftOnUnmount = useEffectEvent(() => {
    if (!keepsDraft) deleteFormDraft();
  });
  useEffect(() => () => deleteDraftOnUnmount(), []);
  return { form, deleteFormDraft };
}
