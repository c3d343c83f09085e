import { createScopedStore } from './createScopedStore';

const MAX_VISIBLE_TOASTS = 3;

export interface ToastContent {
  message: string;
  tone?: 'success' | 'warning';
  onUndo?: () => void;
}

export interface Toast extends ToastContent {
  id: string;
}

interface ToastState {
  toasts: Toast[];
  /** Set while an editor is focused. Toasts then wait, instead of covering its fields. */
  isSuspended: boolean;
  showToast: (content: ToastContent) => void;
  dismissToast: (id: string) => void;
}

export const toastStore = createScopedStore<ToastState>(({ generateId }, setState) => ({
  toasts: [],
  isSuspended: false,
  showToast: (content) =>
    setState(({ toasts }) => {
      const otherToasts = toasts.filter(
        ({ message, onUndo }) => onUndo || message !== content.message,
      );
      return {
        toasts: [...otherToasts, { ...content, id: generateId() }].slice(-MAX_VISIBLE_TOASTS),
      };
    }),
  dismissToast: (id) =>
    setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) })),
}));

export function useShowToast(): ToastState['showToast'] {
  return toastStore.useSelector(({ showToast }) => showToast);
}
