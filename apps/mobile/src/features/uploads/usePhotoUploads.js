import { useEffect, useEffectEvent, useState } from 'react';

import { useIsOnline, useReferenceData } from '../../api';
import { useServices } from '../../services/ServicesContext';
import { compressImage } from './compressImage';
import { uploadFile } from './uploadFile';

/**
 * Uploads each of `photos` that has no `uploadId`, including those of a restored draft. One runs at a time, which
 * bounds the memory that decoding takes and gives each request the whole connection.
 */
export function usePhotoUploads({ photos, purpose, onUploaded }) {
  const { media } = useServices();
  const { maxImageBytes } = useReferenceData().uploads;
  const isOnline = useIsOnline();
  const [progressByKey, setProgressByKey] = useState({});
  const [errorByKey, setErrorByKey] = useState({});
  const nextPhoto = isOnline ? photos.find((photo) => !photo.uploadId && !errorByKey[photo.key]) : undefined;
  const { key, uri } = nextPhoto ?? {};
  const reportUpload = useEffectEvent(onUploaded);

  useEffect(() => {
    if (!key) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress) => setProgressByKey((previous) => ({ ...previous, [key]: progress }));

    async function uploadPhoto() {
      try {
        const file = { uri: await compressImage(media, uri, maxImageBytes), name: 'photo.jpg' };
        const upload = await uploadFile(media, { purpose, file, onProgress, signal });
        if (!signal.aborted) reportUpload(key, upload.id);
      } catch (error) {
        if (!signal.aborted) setErrorByKey((previous) => ({ ...previous, [key]: error }));
      }
    }

    uploadPhoto();
    return () => controller.abort();
  }, [key, uri, purpose, media, maxImageBytes]);

  function retryUploads() {
    setProgressByKey({});
    setErrorByKey({});
  }

  return { progressByKey, errorByKey, retryUploads };
}
