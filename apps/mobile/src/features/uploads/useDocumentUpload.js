import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError, getErrorMessage, useReferenceData } from '../../api';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../stores/toast';
import { isFileRefused, UPLOAD_ERROR_MESSAGES, uploadFile } from './uploadFile';

const BYTES_PER_MEGABYTE = 2 ** 20;

function getUploadStatus({ isPending, error }) {
  if (isPending) return 'uploading';
  if (!error) return 'idle';
  return isFileRefused(error) ? 'refused' : 'failed';
}

/** Picks and uploads a CV. `status` is 'failed' when a retry can succeed, and 'refused' when it needs another file. */
export function useDocumentUpload({ onUploaded }) {
  const { media } = useServices();
  const { maxDocumentBytes } = useReferenceData().uploads;
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationFn: async (file) => {
      setProgress(0);
      if (file.sizeBytes > maxDocumentBytes) throw new ApiError({ code: 'file_too_large' });
      return uploadFile(media, { purpose: 'cv', file, onProgress: setProgress });
    },
    onSuccess: (upload) => onUploaded(upload),
  });

  async function pickDocument() {
    try {
      const file = await media.pickDocument();
      if (file) mutation.mutate(file);
    } catch {
      showToast({ message: 'We couldn’t open that file. Please try again.', isError: true });
    }
  }

  const sizeMessage = `That file is over ${maxDocumentBytes / BYTES_PER_MEGABYTE} MB. Choose a smaller PDF or DOCX.`;
  const errorMessages = { ...UPLOAD_ERROR_MESSAGES, file_too_large: sizeMessage, http_413: sizeMessage };
  return {
    pickDocument,
    retryUpload: () => mutation.mutate(mutation.variables),
    status: getUploadStatus(mutation),
    progress,
    fileName: mutation.variables?.name,
    errorMessage: mutation.error ? getErrorMessage(mutation.error.code, errorMessages) : undefined,
  };
}
