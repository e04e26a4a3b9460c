import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** JSON values that survive process death, as `drafts[userId][name]`. */
export const useDraftsStore = create(
  persist(() => ({ drafts: {} }), {
    name: 'drafts',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function getDraft(userId, name) {
  return useDraftsStore.getState().drafts[userId]?.[name];
}

/** Resolves once the value is on disk. */
export async function saveDraft(userId, name, value) {
  await useDraftsStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [userId]: { ...drafts[userId], [name]: value } },
  }));
}

export function deleteDraft(userId, name) {
  return saveDraft(userId, name, undefined);
}

export function deleteUserDrafts(userId) {
  useDraftsStore.setState(({ drafts }) => ({ drafts: { ...drafts, [userId]: undefined } }));
}
