import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null, footerHeight: 0 }));

/**
 * Shows a short message above the bottom bar, in place of the current one.
 *
 * @param {{message: string, isError?: boolean, action?: {label: string, onPress: () => void}}} toast
 */
export function showToast(toast) {
  useToastStore.setState({ toast });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}

/** Keeps toasts above the footer of the focused screen. */
export function setFooterHeight(footerHeight) {
  useToastStore.setState({ footerHeight });
}
