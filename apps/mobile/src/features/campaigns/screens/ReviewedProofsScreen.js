import History from 'lucide-react-native/icons/history';
import { useState } from 'react';

import { ChipGroup } from '../../../components/forms';
import { MessageState, QueryList, Screen, Text } from '../../../components/ui';
import { ProofRow } from '../components/ProofRow';
import { useProofsQuery } from '../queries';

const STATUS_OPTIONS = [
  { value: 'approved', label: 'Approved' },
  { value: 'rejected', label: 'Rejected' },
];

function renderProof(proof) {
  const notes = [
    ['Your reason', proof.rejectReason],
    ['Their dispute', proof.dispute?.note],
    ['Our decision', proof.dispute?.decisionReason],
  ].filter(([, text]) => text);
  return (
    <ProofRow proof={proof}>
      {notes.map(([label, text]) => (
        <Text key={label} variant="small">
          <Text variant="small" color="muted">{`${label}: `}</Text>
          {text}
        </Text>
      ))}
    </ProofRow>
  );
}

export function ReviewedProofsScreen({ navigation, route }) {
  const [status, setStatus] = useState('approved');
  const proofsQuery = useProofsQuery(route.params.campaignId, status);
  return (
    <Screen title="Reviewed proofs">
      <QueryList
        query={proofsQuery}
        renderItem={renderProof}
        header={<ChipGroup options={STATUS_OPTIONS} value={status} onChange={setStatus} />}
        emptyState={
          <MessageState
            icon={History}
            tint="amber"
            title={`No ${status} proofs`}
            message="Proofs appear here once they are reviewed."
            action={{ label: 'Back to campaign', onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
