import { createContext, useContext } from 'react';
import { Keyboard } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** Mounted hosts, in mounting order. The last one shows the toast, so it appears above an open sheet. */
  hostIds: readonly string[];
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  /** Returns the function that removes the host. */
  addHost: (hostId: string) => () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    hostIds: [],
    showToast: (toast) => {
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      set({ toast });
    },
    hideToast: () => set({ toast: null }),
    addHost: (hostId) => {
      set(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
      return () => set(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
    },
  }));
}

export const ToastStoreContext = createContext<StoreApi<ToastState> | null>(null);

export function useToastStore<Selected>(selector: (state: ToastState) => Selected): Selected {
  const store = useContext(ToastStoreContext);
  if (!store) throw new Error('useToastStore requires a ToastStoreContext above it.');
  return useStore(store, selector);
}

export function useShowToast(): (toast: Toast) => void {
  return useToastStore((state) => state.showToast);
}
