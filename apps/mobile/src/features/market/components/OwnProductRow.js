import { formatNaira } from '@ojaiki/shared';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { memo } from 'react';

import { AmountText, Badge, Row, Stack, Text, Touchable } from '../../../components/ui';
import { createStyles, radii, spacing } from '../../../theme';
import { formatTimeAgo } from '../../../utils/dates';
import { OwnProductMenu } from './OwnProductMenu';

function getStatusBadge({ status, hiddenAt }) {
  if (hiddenAt) return { label: 'Hidden', tint: 'amber' };
  return status === 'sold' ? { label: 'Sold', tint: 'rose' } : { label: 'Live', tint: 'green' };
}

export const OwnProductRow = memo(function OwnProductRow({ product }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.row}>
      <Touchable style={styles.summary} onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}>
        <Image source={product.thumbnailUrl} recyclingKey={product.id} alt="" style={styles.photo} />
        <Stack fill gap="xs">
          <Stack>
            <Text weight="medium" numberOfLines={2}>
              {product.title}
            </Text>
            <AmountText>{formatNaira(product.priceKobo)}</AmountText>
          </Stack>
          <Row wrap>
            <Badge {...getStatusBadge(product)} />
            <Text variant="caption" color="muted">
              {formatTimeAgo(product.createdAt)}
            </Text>
          </Row>
        </Stack>
      </Touchable>
      <OwnProductMenu key={product.id} product={product} />
    </Row>
  );
});

const useStyles = createStyles((colors) => ({
  row: { paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  photo: { width: 72, height: 72, borderRadius: radii.control, backgroundColor: colors.tints.neutral.background },
}));
