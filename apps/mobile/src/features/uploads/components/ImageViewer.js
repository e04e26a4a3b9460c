import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { ZoomableImage } from './ZoomableImage';

/**
 * Shows `photos` full screen from `index`, and is closed while `index` is null. Each is `{ url, thumbnailUrl? }`, with
 * `isOriginal` if it is an uncompressed file on the phone.
 */
export function ImageViewer({ index, ...props }) {
  return index === null ? null : <OpenImageViewer initialIndex={index} {...props} />;
}

function OpenImageViewer({ photos, initialIndex, onClose }) {
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const moveBy = (step) => setIndex((index + step + photos.length) % photos.length);

  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {/* On Android a modal is a separate window, which the app's own gesture root does not cover. */}
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <StatusBar style="light" />
        <Row justify="space-between" style={styles.bar}>
          <Text variant="small" color="onGradient" style={styles.hint}>
            Pinch or double-tap to zoom
          </Text>
          <IconButton icon={X} label="Close photo" color="onGradient" onPress={onClose} />
        </Row>
        <ZoomableImage key={index} photo={photos[index]} label={`Photo ${index + 1}`} onSwipe={moveBy} />
        {photos.length > 1 && (
          <Row gap="xl" justify="center" style={styles.bar}>
            <IconButton icon={ChevronLeft} label="Previous photo" color="onGradient" onPress={() => moveBy(-1)} />
            <Text weight="semibold" color="onGradient">{`${index + 1} of ${photos.length}`}</Text>
            <IconButton icon={ChevronRight} label="Next photo" color="onGradient" onPress={() => moveBy(1)} />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'black' },
  bar: { padding: spacing.sm },
  hint: { flex: 1, paddingLeft: spacing.md, opacity: 0.75 },
});
