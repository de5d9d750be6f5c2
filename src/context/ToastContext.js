import { createContext, useContext, useState } from 'react';
import { createStore, useStore } from 'zustand';

const ToastContext = createContext(null);

const createToastStore = () =>
  createStore((set) => ({
    toast: null,
    // A sheet covers the app, so it shows the toast itself. The newest outlet is the one in front.
    outlets: [],
    show: (message, options) => set({ toast: { message, tone: 'info', ...options } }),
    dismiss: () => set({ toast: null }),
    addOutlet(outlet) {
      set(({ outlets }) => ({ outlets: [...outlets, outlet] }));
      return () => set(({ outlets }) => ({ outlets: outlets.filter((other) => other !== outlet) }));
    },
  }));

export function ToastProvider({ children }) {
  const [store] = useState(createToastStore);
  return <ToastContext value={store}>{children}</ToastContext>;
}

export const useToastState = (select) => useStore(useContext(ToastContext), select);

/** Returns toast(message, { tone, action: { label, run } }). */
export const useToast = () => useToastState((state) => state.show);
