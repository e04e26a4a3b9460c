import { formatNaira } from '@ojaiki/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import {
  AmountText,
  Badge,
  Banner,
  hasQueryContent,
  QueryFallbackScreen,
  Row,
  Screen,
  Stack,
  StaleDataBanner,
  Text,
  useRefreshControl,
} from '../../../components/ui';
import { useUserId } from '../../../stores/session';
import { spacing, useTheme } from '../../../theme';
import { formatTimeAgo } from '../../../utils/dates';
import { formatLocation } from '../../locations';
import { ContactBar, MemberCard } from '../../members';
import { HiddenNotice, ScamWarning } from '../../safety';
import { OwnProductBar } from '../components/OwnProductMenu';
import { PHOTO_HEIGHT_RATIO, PhotoCarousel } from '../components/PhotoCarousel';
import { ProductToolbar, useToolbarBottom } from '../components/ProductToolbar';
import { CONDITION_LABELS } from '../productOptions';
import { useProductQuery } from '../queries';

const SCROLL_THROTTLE_MS = 16;

export function ProductDetailScreen({ route }) {
  const { productId } = route.params;
  const productQuery = useProductQuery(productId);
  if (!hasQueryContent(productQuery)) return <QueryFallbackScreen title="Product" query={productQuery} />;
  // A link to another product changes this screen's parameters without mounting it again.
  return <ProductPage key={productId} productQuery={productQuery} />;
}

function ProductPage({ productQuery }) {
  const userId = useUserId();
  const refreshControl = useRefreshControl(productQuery);
  const [isTextUnderToolbar, setIsTextUnderToolbar] = useState(false);
  const maxPhotoOffset = useWindowDimensions().width * PHOTO_HEIGHT_RATIO - useToolbarBottom();

  // A cached list row has no seller, description or full-size photos.
  const product = productQuery.data;
  const isOwn = product.seller?.id === userId;
  const photos = product.photos ?? [{ url: product.thumbnailUrl, thumbnailUrl: product.thumbnailUrl }];
  return (
    <Screen footer={<ProductFooter product={product} isOwn={isOwn} />}>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) => setIsTextUnderToolbar(nativeEvent.contentOffset.y > maxPhotoOffset)}
      >
        <PhotoCarousel photos={photos} />
        <Stack gap="lg" style={styles.content}>
          <StaleDataBanner query={productQuery} />
          {product.hiddenAt && <HiddenNotice reason={product.hiddenReason} hiddenAt={product.hiddenAt} />}
          {product.isScamFlagged && <ScamWarning isOwn={isOwn} />}
          <ProductHeading product={product} />
          {product.description ? <Text selectable>{product.description}</Text> : null}
          {product.seller && <MemberCard member={product.seller} />}
          {!isOwn && <Banner icon={ShieldCheck} message="See the item before you pay." />}
        </Stack>
      </ScrollView>
      <ProductToolbar product={product} isOwn={isOwn} isOpaque={isTextUnderToolbar} />
    </Screen>
  );
}

function ProductHeading({ product }) {
  const { colors } = useTheme();
  return (
    <Stack gap="sm">
      <Stack>
        <AmountText variant="title">{formatNaira(product.priceKobo)}</AmountText>
        <Text variant="section" role="heading">
          {product.title}
        </Text>
      </Stack>
      <Row>
        {product.status === 'sold' && <Badge label="Sold" tint="rose" />}
        <Badge label={CONDITION_LABELS[product.condition]} />
        <Row gap="xs" fill>
          <MapPin size={14} color={colors.muted} />
          <Text variant="small" color="muted" style={styles.location}>
            {formatLocation(product)} · {formatTimeAgo(product.createdAt)}
          </Text>
        </Row>
      </Row>
    </Stack>
  );
}

function ProductFooter({ product, isOwn }) {
  if (isOwn) return <OwnProductBar product={product} />;
  if (product.status === 'sold') return <Banner tint="neutral" message="This item has been sold." />;
  return <ContactBar contact={product.contact} listingTitle={product.title} />;
}

const styles = StyleSheet.create({
  content: { padding: spacing.xl, paddingTop: spacing.lg },
  location: { flex: 1 },
});
