import { create } from 'zustand';

interface Toast {
  text: string;
  kind: 'done' | 'failed';
}

export const useToastStore = create<{ toast?: Toast }>(() => ({}));

export const showToast = (text: string, kind: Toast['kind'] = 'done') =>
  useToastStore.setState({ toast: { text, kind } });

export const hideToast = () => useToastStore.setState({ toast: undefined });
