import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';

import { useReferenceData } from '../../../api';
import { FormScreen, useAppForm } from '../../../components/forms';
import {
  Banner,
  Card,
  DetailScreen,
  hasQueryContent,
  IconTile,
  MessageState,
  Row,
  Stack,
  Text,
} from '../../../components/ui';
import { formatDate } from '../../../utils/dates';
import { UPLOAD_ERROR_MESSAGES } from '../../uploads';
import { useVerificationMutation, useVerificationQuery } from '../queries';

const FORM_STATUSES = ['none', 'rejected'];
const ERROR_MESSAGES = { ...UPLOAD_ERROR_MESSAGES, verification_exists: 'We already have your request.' };

/**
 * Every state of one verification: the form (`children` are its fields), the wait, the refusal and the badge.
 * `profileId` is null for the user's identity. `texts` has `title`, `heading`, `benefit`, `verifiedTitle` and
 * `verifiedMessage`.
 */
export function VerificationFlow({ profileId, texts, ...formProps }) {
  const navigation = useNavigation();
  const query = useVerificationQuery(profileId);

  if (hasQueryContent(query) && FORM_STATUSES.includes(query.data.status)) {
    return <VerificationForm {...{ profileId, texts }} rejectionReason={query.data.rejectionReason} {...formProps} />;
  }
  const action = { label: 'Done', variant: 'secondary', onPress: () => navigation.goBack() };
  return (
    <DetailScreen title={texts.title} query={query}>
      {({ status, requestedAt }) =>
        status === 'verified' ? (
          <MessageState
            icon={BadgeCheck}
            tint="blue"
            title={texts.verifiedTitle}
            message={texts.verifiedMessage}
            action={action}
          />
        ) : (
          <MessageState
            icon={Hourglass}
            tint="amber"
            title="We’re checking your photos"
            message={`You sent them on ${formatDate(requestedAt)}. We’ll notify you as soon as our team has looked.`}
            action={action}
          />
        )
      }
    </DetailScreen>
  );
}

function VerificationForm({ profileId, texts, rejectionReason, schema, defaultValues, fieldNames, children }) {
  const { documentRetentionDays } = useReferenceData().moderation;
  const { form, deleteFormDraft } = useAppForm({ schema, defaultValues, draftName: `verification:${profileId}` });
  const mutation = useVerificationMutation({ profileId, onRequested: deleteFormDraft });
  return (
    <FormScreen
      title={texts.title}
      form={form}
      submitLabel={rejectionReason ? 'Send again' : 'Send for review'}
      onSubmit={mutation.mutate}
      mutation={mutation}
      errorMessages={ERROR_MESSAGES}
      fieldNames={fieldNames}
    >
      {rejectionReason ? (
        <Banner tint="rose" icon={CircleAlert} title="We couldn’t verify this last time" message={rejectionReason} />
      ) : (
        <Card>
          <Row gap="md" align="flex-start">
            <IconTile icon={BadgeCheck} tint="blue" size={48} />
            <Stack fill>
              <Text variant="section">{texts.heading}</Text>
              <Text variant="small" color="muted">
                {texts.benefit}
              </Text>
            </Stack>
          </Row>
        </Card>
      )}
      {children}
      <Banner
        tint="neutral"
        icon={Lock}
        message={`Only our team sees these photos. We erase them ${documentRetentionDays} days after we decide.`}
      />
    </FormScreen>
  );
}
