import { createStore } from 'zustand/vanilla';

interface DialogAction {
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface DialogRequest {
  title: string;
  message: string;
  cancelLabel?: string;
  actions: DialogAction[];
}

export interface FeedbackState {
  dialog: DialogRequest | null;
  /** A new object per call, so that a repeated message is shown again. */
  toast: { message: string } | null;
  showDialog(dialog: DialogRequest): void;
  hideDialog(): void;
  showToast(message: string): void;
  hideToast(): void;
}

export function createFeedbackStore() {
  return createStore<FeedbackState>((set) => ({
    dialog: null,
    toast: null,
    showDialog: (dialog) => set({ dialog }),
    hideDialog: () => set({ dialog: null }),
    showToast: (message) => set({ toast: { message } }),
    hideToast: () => set({ toast: null }),
  }));
}
