import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';

import { useAccount, useReferenceData } from '../../../api';
import { GroupLabel, IconButton, ListRow, RowGroup, Sheet, Stack } from '../../../components/ui';
import { useTheme } from '../../../theme';
import { useBlockMutation, useReportMutation } from '../queries';

const TARGET_NAMES = { product: 'item', job: 'job', profile: 'listing', campaign: 'task', user: 'member' };
const REASON_ROW_STYLE = { minHeight: 48 };

/**
 * The ⋯ button, whose second tap reports the target or blocks `owner`, an `{ id, name }`. After a block it calls
 * `onBlocked`, or leaves the screen. It renders nothing for the user's own target. Other props go to the IconButton.
 */
export function SafetyMenu({ targetType, targetId, owner, onBlocked, ...buttonProps }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const account = useAccount();
  const { reportReasons, reportReasonLabels } = useReferenceData().moderation;
  const reportMutation = useReportMutation();
  const blockMutation = useBlockMutation();
  const [isOpen, setIsOpen] = useState(false);
  if (owner.id === account.id) return null;

  function reportTarget(reason) {
    setIsOpen(false);
    reportMutation.mutate({ targetType, targetId, reason });
  }

  function blockOwner() {
    setIsOpen(false);
    blockMutation.mutate(owner, { onSuccess: () => (onBlocked ? onBlocked() : navigation.goBack()) });
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="Report or block" onPress={() => setIsOpen(true)} {...buttonProps} />
      <Sheet
        isOpen={isOpen}
        title="Report or block"
        subtitle="They won’t know it was you."
        onClose={() => setIsOpen(false)}
      >
        <Stack gap="sm">
          <GroupLabel>{`Report this ${TARGET_NAMES[targetType]}`}</GroupLabel>
          <RowGroup>
            {reportReasons[targetType].map((reason) => (
              <ListRow
                key={reason}
                title={reportReasonLabels[reason]}
                trailing={<Flag size={16} color={colors.muted} />}
                style={REASON_ROW_STYLE}
                onPress={() => reportTarget(reason)}
              />
            ))}
          </RowGroup>
        </Stack>
        <RowGroup>
          <ListRow
            title={`Block ${owner.name}`}
            label={`Block ${owner.name}`}
            subtitle="You won’t see each other’s listings."
            icon={Ban}
            isDestructive
            trailing={null}
            onPress={blockOwner}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}
