import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

/** @param {{ message: string, isError?: boolean, action?: { label: string, onPress: () => void } }} toast */
export function showToast(toast) {
  useToastStore.setState({ toast });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
