import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { useTheme } from '../theme';
import { usePendingLink } from './links';

const Stack = createNativeStackNavigator();

/** A stack of `screens`. `children` render once it is ready, and may navigate. */
export function RootNavigator({ screens, children, ...containerProps }) {
  const { isDark, colors } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  usePendingLink({ navigationRef, isReady, screens });

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page, card: colors.card } };

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)} {...containerProps}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {screens.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {isReady && children}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
