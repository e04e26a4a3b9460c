import FileUser from 'lucide-react-native/icons/file-user';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { CheckboxField, Field } from '../../../components/forms';
import { Badge, ListRow, RowGroup, Stack } from '../../../components/ui';
import { useSavedCvQuery } from '../cvQueries';
import { CvRow, CvUploadError, CvUploadRow } from './CvRows';

/** The application's `cv` and `shouldSaveCv` fields. The saved CV is chosen unless the user picks another. */
export function CvField({ upload }) {
  const { setValue } = useFormContext();
  const cv = useWatch({ name: 'cv' });
  const savedCv = useSavedCvQuery().data?.cv;
  const isSavedCv = Boolean(savedCv) && cv?.id === savedCv.id;

  useEffect(() => {
    if (cv || !savedCv) return;
    setValue('cv', savedCv, { shouldValidate: true });
    setValue('shouldSaveCv', false);
  }, [cv, savedCv, setValue]);

  return (
    <Stack gap="sm">
      <Field name="cv" label="CV">
        {({ onChange }) => (
          <RowGroup>
            {cv && <CvRow cv={cv} trailing={<Badge label={isSavedCv ? 'Saved' : 'Ready'} tint="green" />} />}
            <CvUploadRow upload={upload} title={cv ? 'Choose another file' : 'Choose your CV'} />
            {savedCv && !isSavedCv && (
              <ListRow
                icon={FileUser}
                title="Use my saved CV"
                subtitle={savedCv.fileName}
                onPress={() => onChange(savedCv)}
              />
            )}
          </RowGroup>
        )}
      </Field>
      <CvUploadError upload={upload} />
      {cv && !isSavedCv && <CheckboxField name="shouldSaveCv" label="Save this CV for next time" />}
    </Stack>
  );
}
