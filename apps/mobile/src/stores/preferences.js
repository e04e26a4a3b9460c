import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Settings of this phone, shared by its accounts. `appearance` is 'system', 'light' or 'dark'. */
export const usePreferencesStore = create(
  persist(() => ({ appearance: 'system', isBalanceHidden: false }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updatePreferences(changes) {
  usePreferencesStore.setState(changes);
}
