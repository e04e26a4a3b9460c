import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { getErrorMessage } from '../../../api';
import { ConfirmSheet, ErrorBanner, ListRow, RowGroup, Section, Text } from '../../../components/ui';
import { useDocumentUpload } from '../../uploads';
import { useDeleteSavedCvMutation, useSaveCvMutation, useSavedCvQuery } from '../cvQueries';
import { JOB_ERROR_MESSAGES } from '../errorMessages';
import { CvRow, CvUploadError, CvUploadRow, OpenCvButton } from './CvRows';

/** The CV on the user's profile. It saves its own changes. */
export function SavedCvSection() {
  const savedCvQuery = useSavedCvQuery();
  const saveMutation = useSaveCvMutation();
  const deleteMutation = useDeleteSavedCvMutation();
  const upload = useDocumentUpload({ onUploaded: saveMutation.mutate });
  const [isConfirming, setIsConfirming] = useState(false);
  const cv = savedCvQuery.data?.cv;
  const closeSheet = () => setIsConfirming(false);
  return (
    <Section title="Saved CV">
      <RowGroup>
        {cv && <CvRow cv={cv} trailing={<OpenCvButton cv={cv} />} />}
        <CvUploadRow upload={upload} title={cv ? 'Replace CV' : 'Add your CV'} />
        {cv && <ListRow icon={Trash} title="Remove CV" isDestructive onPress={() => setIsConfirming(true)} />}
      </RowGroup>
      <CvUploadError upload={upload} />
      {savedCvQuery.isLoadingError && (
        <ErrorBanner
          message="We couldn’t load your saved CV."
          action={{ label: 'Retry', onPress: () => savedCvQuery.refetch() }}
        />
      )}
      {saveMutation.error && (
        <ErrorBanner
          message={getErrorMessage(saveMutation.error.code, JOB_ERROR_MESSAGES)}
          action={{ label: 'Retry', onPress: () => saveMutation.mutate(saveMutation.variables) }}
        />
      )}
      <Text variant="small" color="muted">
        Only you and the employers you apply to can open it.
      </Text>
      <ConfirmSheet
        isOpen={isConfirming}
        title="Remove your saved CV?"
        subtitle="Applications that you have already sent keep their copy."
        confirmLabel="Remove"
        isDestructive
        mutation={deleteMutation}
        onConfirm={() => deleteMutation.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </Section>
  );
}
