import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { deleteDraft, getDraft, saveDraft } from '../../stores/drafts';
import { useUserId } from '../../stores/session';
import { showToast } from '../../stores/toast';

// Names the field that opened the picker, in case Android ends the process while the picker is in front.
const OPEN_PICKER_DRAFT = 'openPhotoPicker';

export function usePhotoPicker({ fieldId, onPicked }) {
  const { media } = useServices();
  const userId = useUserId();
  const [deniedSource, setDeniedSource] = useState(null);
  const addRecoveredImages = useEffectEvent(onPicked);

  useEffect(() => {
    if (getDraft(userId, OPEN_PICKER_DRAFT) !== fieldId) return;
    deleteDraft(userId, OPEN_PICKER_DRAFT);
    media.getPendingImages().then((uris) => addRecoveredImages(uris));
  }, [media, userId, fieldId]);

  async function pickPhotos({ source, ...options }) {
    try {
      const isGranted = await media.requestPermission(source);
      setDeniedSource(isGranted ? null : source);
      if (!isGranted) return;
      await saveDraft(userId, OPEN_PICKER_DRAFT, fieldId);
      onPicked(await media.pickImages({ source, ...options }));
    } catch {
      showToast({ message: `We couldn’t get a photo from your ${source}. Please try again.`, isError: true });
    }
    await deleteDraft(userId, OPEN_PICKER_DRAFT);
  }

  return { pickPhotos, deniedSource };
}
