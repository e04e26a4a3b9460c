import FileText from 'lucide-react-native/icons/file-text';
import Upload from 'lucide-react-native/icons/upload';

import { useIsOnline, useReferenceData } from '../../../api';
import { Button, ErrorBanner, ListRow, ProgressBar, Stack } from '../../../components/ui';
import { spacing } from '../../../theme';
import { useOpenCvMutation } from '../cvQueries';
import { describeCv } from '../labels';

export function CvRow({ cv, trailing }) {
  return <ListRow icon={FileText} tint="blue" title={cv.fileName} subtitle={describeCv(cv)} trailing={trailing} />;
}

/** Opens the CV of `applicationId`, or the saved CV without it. */
export function OpenCvButton({ cv, applicationId }) {
  const openMutation = useOpenCvMutation(applicationId);
  return (
    <Button
      label="Open"
      aria-label="Open CV"
      variant="secondary"
      isCompact
      isBusy={openMutation.isPending}
      disabled={!useIsOnline()}
      onPress={() => openMutation.mutate(cv)}
    />
  );
}

/** Picks a CV, and shows the progress of `upload`, which comes from useDocumentUpload. */
export function CvUploadRow({ upload, title }) {
  const { maxDocumentBytes } = useReferenceData().uploads;
  const isOnline = useIsOnline();
  if (upload.status === 'uploading') {
    const subtitle = `Uploading… ${Math.round(upload.progress * 100)}%`;
    return (
      <Stack>
        <ListRow icon={Upload} tint="green" title={upload.fileName} subtitle={subtitle} />
        <ProgressBar label="Uploading CV" progress={upload.progress} style={{ margin: spacing.lg, marginTop: 0 }} />
      </Stack>
    );
  }
  return (
    <ListRow
      icon={Upload}
      tint="green"
      title={title}
      subtitle={`PDF or DOCX, up to ${maxDocumentBytes / 2 ** 20} MB`}
      disabled={!isOnline}
      onPress={upload.pickDocument}
    />
  );
}

export function CvUploadError({ upload }) {
  if (!upload.errorMessage) return null;
  const action = upload.status === 'failed' ? { label: 'Retry', onPress: upload.retryUpload } : undefined;
  return <ErrorBanner message={upload.errorMessage} action={action} />;
}
