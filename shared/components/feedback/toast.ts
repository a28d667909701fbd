import { create } from 'zustand';

export type ToastTone = 'info' | 'error' | 'success';

/** `title` names what the message is about. */
export type Toast = { key: string; message: string; tone: ToastTone; title?: string };

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

const without = (toasts: Toast[], key: string) => toasts.filter((toast) => toast.key !== key);

/** A toast that is already showing starts its time again and is not shown twice. */
export function showToast(message: string, tone: ToastTone = 'info', title?: string) {
  const key = title ? `${title}\n${message}` : message;
  useToasts.setState(({ toasts }) => ({ toasts: [...without(toasts, key), { key, message, tone, title }] }));
}

export function dismissToast(key: string) {
  useToasts.setState(({ toasts }) => ({ toasts: without(toasts, key) }));
}
