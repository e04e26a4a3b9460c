import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../services/ServicesContext';
import { createStyles, radii, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const ANIMATION_CONFIG = { duration: 220 };

export const IsInSheetContext = createContext(false);

function Backdrop(props) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />;
}

/**
 * A bottom sheet as tall as its content. It renders in a portal at the root of the app, so a form or a route needs
 * its provider inside the sheet, or its values passed as props.
 */
export function Sheet({ isOpen, ...props }) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, subtitle, onClose, hasOwnScrolling, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { interceptBackButton } = useServices();
  const modalRef = useRef(null);
  const isMountedRef = useRef(false);
  const closeOnBackPress = useEffectEvent(onClose);

  useEffect(() => interceptBackButton(() => closeOnBackPress()), [interceptBackButton]);

  // A layout effect, so that `dismiss` precedes the portal's clean-up, which ignores a sheet that has not opened yet.
  useLayoutEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    Keyboard.dismiss();
    modal.present();
    return () => {
      isMountedRef.current = false;
      modal.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      // Unmounting also dismisses the modal, by which time the parent may have opened another sheet.
      onDismiss={() => isMountedRef.current && onClose()}
      accessible={false}
      // On Android the drag gesture would take the touches of a nested scroll view.
      enableContentPanningGesture={!hasOwnScrolling}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - spacing.xxl}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Stack
          role="dialog"
          aria-modal
          aria-label={title}
          gap="lg"
          style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          <Row align="flex-start">
            <Stack fill gap="xs">
              <Text variant="heading" role="heading">
                {title}
              </Text>
              {subtitle ? <Text color="muted">{subtitle}</Text> : null}
            </Stack>
            <IconButton icon={X} label="Close" color="muted" onPress={onClose} style={styles.closeButton} />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </Stack>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles((colors) => ({
  background: { backgroundColor: colors.card, borderRadius: radii.card },
  handle: { backgroundColor: colors.buttonBorder, width: 36 },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.md },
  closeButton: { marginVertical: -9, marginRight: -spacing.md },
}));
