import { createScopedStore } from './createScopedStore';

const MAX_VISIBLE_TOASTS = 2;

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
  showToast: (content: ToastContent) => void;
  dismissToast: (id: string) => void;
}

export const toastStore = createScopedStore<ToastState>(({ generateId }, setState) => ({
  toasts: [],
  showToast: (content) =>
    setState(({ toasts }) => {
      const otherToasts = toasts.filter(({ message }) => message !== content.message);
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
