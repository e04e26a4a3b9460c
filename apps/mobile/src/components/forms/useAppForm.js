import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { deleteDraft, getDraft, saveDraft } from '../../stores/drafts';
import { useUserId } from '../../stores/session';

/**
 * A react-hook-form form validated by a zod `schema`. With `draftName`, its values, which must be JSON, are stored on
 * each change and restored on the next mount, until `deleteFormDraft` is called.
 */
export function useAppForm({ schema, defaultValues, draftName }) {
  const userId = useUserId();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...defaultValues, ...getDraft(userId, draftName) },
  });
  const { subscribe } = form;

  useEffect(() => {
    if (!draftName) return undefined;
    return subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(userId, draftName, values) });
  }, [subscribe, userId, draftName]);

  return { form, deleteFormDraft: () => deleteDraft(userId, draftName) };
}
