import { showToast } from '@ojaiki/mobile/src/stores/toast';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { fakesUrl } from '../serverUrls';
import { showChoiceDialog } from './ChoiceDialog';

const PERMISSION_KEY = 'fake-push-permission';
const TOKEN_KEY = 'fake-push-token';
const POLL_INTERVAL_MS = 2000;

async function receivePushes() {
  const token = await AsyncStorage.getItem(TOKEN_KEY);
  if (!token) return [];
  const response = await fetch(`${fakesUrl}/push/devices/${token}/receive`, { method: 'POST' });
  return response.json();
}

/** Polls the fake relay for this phone's pushes, and shows each as a toast in place of the system banner. */
export const pushService = {
  async getPermission() {
    return (await AsyncStorage.getItem(PERMISSION_KEY)) ?? 'requestable';
  },

  async requestPermission() {
    const permission = await showChoiceDialog({
      title: 'Allow Ojaiki to send you notifications?',
      message: 'A phone shows its own prompt here.',
      options: [
        { label: 'Allow', value: 'granted' },
        { label: 'Don’t allow', value: 'blocked' },
      ],
    });
    await AsyncStorage.setItem(PERMISSION_KEY, permission);
    return permission;
  },

  async register() {
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return { platform: 'android', token };
  },

  unregister: () => AsyncStorage.removeItem(TOKEN_KEY),

  onMessage(listener) {
    const interval = setInterval(async () => {
      // The request fails while the phone is offline, and the relay keeps the pushes until the next one.
      for (const { title, data } of await receivePushes().catch(() => [])) {
        listener({ data: data.body, isOpened: false });
        const action = { label: 'Open', onPress: () => listener({ data: data.body, isOpened: true }) };
        showToast({ message: `Push: ${title}`, action });
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  },
};
