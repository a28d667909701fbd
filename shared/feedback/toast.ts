import { create } from 'zustand';

export type ToastTone = 'info' | 'error' | 'success';
export type Toast = { message: string; tone: ToastTone };

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

const without = (toasts: Toast[], message: string) => toasts.filter((toast) => toast.message !== message);

/** A message that is already showing starts its time again and is not shown twice. */
export function showToast(message: string, tone: ToastTone = 'info') {
  useToasts.setState(({ toasts }) => ({ toasts: [...without(toasts, message), { message, tone }] }));
}

export function dismissToast(message: string) {
  useToasts.setState(({ toasts }) => ({ toasts: without(toasts, message) }));
}
