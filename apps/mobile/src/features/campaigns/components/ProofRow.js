import { Row, Stack } from '../../../components/ui';
import { spacing } from '../../../theme';
import { ProofPhotos } from '../../tasks';
import { ProofBadges, ProofDetails, ProofNote } from './ProofDetails';

export function ProofRow({ proof, trailing, children }) {
  return (
    <Stack gap="sm" style={{ padding: spacing.lg }}>
      <Row gap="md" align="flex-start">
        <ProofPhotos photos={proof.photos} width={72} label={`View proof from ${proof.earner.name}`} />
        <ProofDetails proof={proof} />
        {trailing}
      </Row>
      <ProofBadges proof={proof} />
      <ProofNote proof={proof} />
      {children}
    </Stack>
  );
}
