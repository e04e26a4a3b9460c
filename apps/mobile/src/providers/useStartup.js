import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { configureApiClient } from '../api';
import { setPendingLink } from '../navigation/links';
import { useDraftsStore } from '../stores/drafts';
import { restorePendingSignOuts } from '../stores/pendingSignOuts';
import { usePreferencesStore } from '../stores/preferences';
import { restoreSession } from '../stores/session';

SplashScreen.preventAutoHideAsync();

function subscribeToForeground(setIsFocused) {
  const subscription = AppState.addEventListener('change', (state) => setIsFocused(state === 'active'));
  return () => subscription.remove();
}

/** Loads what the first screen needs, behind the splash screen. Nothing here uses the network. */
export function useStartup(services) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    configureApiClient(services.apiUrl);
    onlineManager.setEventListener(services.subscribeToConnectivity);
    focusManager.setEventListener(subscribeToForeground);
    Promise.allSettled([
      loadFonts({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold }),
      restoreSession(services.secureStore),
      restorePendingSignOuts(services.secureStore),
      usePreferencesStore.persist.rehydrate(),
      useDraftsStore.persist.rehydrate(),
      services.links.getInitialUrl().then(setPendingLink),
    ]).then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
    return services.links.subscribe(setPendingLink);
  }, [services]);

  return isReady;
}
