import { getStateFromPath } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

// The origin of a web link, the app's own scheme, or Expo's development prefix.
const URL_PREFIX = /^(https?:\/\/[^/]+|ojaiki:\/\/|exps?:\/\/[^/]+\/--)/;

/** Holds a link until a navigator has its screen, so that a link opened while signed out survives sign-in. */
const usePendingLinkStore = create(() => ({ url: null }));

export function setPendingLink(url) {
  usePendingLinkStore.setState({ url });
}

/** Returns the `{ name, params }` among `screens` that `url` opens. The query string is ignored. */
export function resolveLink(url, screens) {
  const path = url.replace(URL_PREFIX, '').replace(/[?#].*/, '');
  const paths = screens.filter((screen) => screen.path).map((screen) => [screen.name, screen.path]);
  return getStateFromPath(path, { screens: Object.fromEntries(paths) })?.routes[0];
}

export function usePendingLink({ navigationRef, isReady, screens }) {
  const url = usePendingLinkStore((state) => state.url);
  useEffect(() => {
    const route = isReady && url && resolveLink(url, screens);
    if (!route) return;
    setPendingLink(null);
    navigationRef.navigate(route.name, route.params);
  }, [navigationRef, isReady, screens, url]);
}
