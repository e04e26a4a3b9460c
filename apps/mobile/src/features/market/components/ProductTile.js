import { formatNaira } from '@ojaiki/shared';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { memo } from 'react';
import { View } from 'react-native';

import { AmountText, Badge, Card, Stack, Text } from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';
import { formatLocation } from '../../locations';
import { CONDITION_LABELS } from '../productOptions';
import { SaveButton } from './SaveButton';

const ProductTile = memo(function ProductTile({ product }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isSold = product.status === 'sold';
  return (
    <View>
      <Card style={styles.card} onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}>
        <Image
          source={product.thumbnailUrl}
          recyclingKey={product.id}
          transition={150}
          alt=""
          style={[styles.photo, isSold && styles.soldPhoto]}
        />
        <Stack style={styles.details}>
          <AmountText numberOfLines={1} adjustsFontSizeToFit>
            {formatNaira(product.priceKobo)}
          </AmountText>
          <Text variant="small" numberOfLines={1}>
            {product.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {CONDITION_LABELS[product.condition]} · {formatLocation(product)}
          </Text>
        </Stack>
        {isSold && <Badge label="Sold" tint="rose" style={styles.soldBadge} />}
      </Card>
      <SaveButton product={product} isCompact style={styles.saveButton} />
    </View>
  );
});

export function renderProductTile(product) {
  return <ProductTile product={product} />;
}

const useStyles = createStyles((colors) => ({
  card: { padding: 0, gap: 0 },
  photo: { width: '100%', aspectRatio: 1.1, backgroundColor: colors.tints.neutral.background },
  soldPhoto: { opacity: 0.45 },
  details: { gap: 2, paddingHorizontal: spacing.md, paddingTop: 10, paddingBottom: spacing.md },
  soldBadge: { position: 'absolute', top: 14, left: spacing.md },
  saveButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
