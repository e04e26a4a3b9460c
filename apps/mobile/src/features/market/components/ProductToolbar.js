import { formatNaira } from '@ojaiki/shared';
import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Share from 'lucide-react-native/icons/share-2';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row } from '../../../components/ui';
import { spacing } from '../../../theme';
import { useShareListing } from '../../members';
import { SafetyMenu } from '../../safety';
import { OwnProductMenu } from './OwnProductMenu';
import { SaveButton } from './SaveButton';

/** The buttons that float over a product's photos. */
export function ProductToolbar({ product, isOwn }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const shareListing = useShareListing();
  const goBack = () => navigation.goBack();
  const listing = { path: `products/${product.id}`, title: `${product.title} for ${formatNaira(product.priceKobo)}` };
  return (
    <Row style={[styles.toolbar, { top: insets.top + spacing.md }]}>
      <IconButton icon={ArrowLeft} label="Back" isOutlined onPress={goBack} style={styles.backButton} />
      <IconButton icon={Share} label="Share" isOutlined onPress={() => shareListing(listing)} />
      {isOwn ? <OwnProductMenu product={product} isOutlined onDeleted={goBack} /> : <SaveButton product={product} />}
      {product.seller && !isOwn && (
        <SafetyMenu targetType="product" targetId={product.id} owner={product.seller} isOutlined />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  backButton: { marginRight: 'auto' },
});
