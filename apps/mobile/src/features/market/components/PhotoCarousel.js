import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { Text, Touchable } from '../../../components/ui';
import { createStyles, radii, spacing, useTheme } from '../../../theme';
import { ImageViewer } from '../../uploads';

export const PHOTO_HEIGHT_RATIO = 0.95;

/** Swipes through `photos`, each `{ url, thumbnailUrl }`. Pressing one opens it full screen. */
export function PhotoCarousel({ photos }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const [visibleIndex, setVisibleIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState(null);

  function renderPhoto({ item: photo, index }) {
    return (
      <Touchable label={`Photo ${index + 1} of ${photos.length}`} onPress={() => setViewerIndex(index)}>
        <Image
          source={photo.url}
          placeholder={photo.thumbnailUrl}
          placeholderContentFit="cover"
          alt=""
          style={{ width, height: width * PHOTO_HEIGHT_RATIO }}
        />
      </Touchable>
    );
  }

  return (
    <View style={styles.carousel}>
      {/* Shows through when neither the photo nor its thumbnail is in the image cache. */}
      <View style={styles.fallback}>
        <ImageIcon size={48} strokeWidth={1.5} color={colors.muted} />
      </View>
      <FlatList
        data={photos}
        renderItem={renderPhoto}
        keyExtractor={(photo) => photo.thumbnailUrl}
        getItemLayout={(_data, index) => ({ length: width, offset: width * index, index })}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        // Downloads only the visible photo and its neighbours.
        initialNumToRender={1}
        windowSize={2}
        onScroll={({ nativeEvent }) => setVisibleIndex(Math.round(nativeEvent.contentOffset.x / width))}
      />
      {photos.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <Text variant="caption" weight="semibold" color="onGradient">
            {Math.min(visibleIndex + 1, photos.length)} / {photos.length}
          </Text>
        </View>
      )}
      <ImageViewer photos={photos} index={viewerIndex} onClose={() => setViewerIndex(null)} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  carousel: { backgroundColor: colors.tints.neutral.background },
  fallback: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  counter: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
    backgroundColor: 'rgba(15, 23, 42, 0.8)',
  },
}));
