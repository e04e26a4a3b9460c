import { createContext, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../../theme';
import { Screen } from './Screen';

/** Provides a function that scrolls the enclosing ScrollScreen to one of its views. */
export const ScrollToViewContext = createContext(null);

/** A Screen whose children scroll, spaced and padded, with the focused field clear of the keyboard and footer. */
export function ScrollScreen({ refreshControl, contentStyle, children, ...screenProps }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);

  const scrollToView = useCallback((view) => {
    view.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current.scrollTo({ y: y - spacing.lg }));
  }, []);

  return (
    <Screen onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)} {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.container}
      >
        <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.xxl },
});
