import { formatNaira } from '@ojaiki/shared';
import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row } from '../../../components/ui';
import { createStyles, sizes, spacing } from '../../../theme';
import { useShareListing } from '../../members';
import { SafetyMenu } from '../../safety';
import { OwnProductMenu } from './OwnProductMenu';
import { SaveButton } from './SaveButton';

const TOOLBAR_HEIGHT = sizes.touchTarget + 2 * spacing.md;

/** The distance from the top of the screen to the bottom of the toolbar. */
export function useToolbarBottom() {
  return useSafeAreaInsets().top + TOOLBAR_HEIGHT;
}

/** The buttons that float over a product's photos. `isOpaque` gives them a background, for when text is below. */
export function ProductToolbar({ product, isOwn, isOpaque }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const shareListing = useShareListing();
  const goBack = () => navigation.goBack();
  const listing = { path: `products/${product.id}`, title: `${product.title} for ${formatNaira(product.priceKobo)}` };
  return (
    <View style={[styles.overlay, isOpaque && styles.opaque]}>
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      <Row style={styles.toolbar}>
        <IconButton icon={ArrowLeft} label="Back" isOutlined onPress={goBack} style={styles.backButton} />
        {!product.hiddenAt && (
          <IconButton icon={Share} label="Share" isOutlined onPress={() => shareListing(listing)} />
        )}
        {isOwn ? (
          <OwnProductMenu product={product} isOutlined onDeleted={goBack} />
        ) : (
          <BuyerButtons product={product} />
        )}
      </Row>
    </View>
  );
}

// Both buttons keep their position, disabled, while the screen shows a cached list row, which has no seller.
function BuyerButtons({ product }) {
  const { id, seller } = product;
  return (
    <>
      <SaveButton product={product} disabled={!seller} />
      {seller ? (
        <SafetyMenu targetType="product" targetId={id} owner={seller} isOutlined />
      ) : (
        <IconButton icon={Ellipsis} label="Report or block" isOutlined disabled />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  opaque: { backgroundColor: colors.page, borderBottomWidth: 1, borderBottomColor: colors.divider },
  // The status bar's icons follow the theme, and would be illegible on a photo of the same brightness.
  statusBarScrim: { backgroundColor: colors.page, opacity: 0.7 },
  toolbar: { height: TOOLBAR_HEIGHT, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  backButton: { marginRight: 'auto' },
}));
