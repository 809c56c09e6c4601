import { createContext, useContext } from 'react';

import type { Action } from '../action';

export interface ToastChip {
  key: string;
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'info' | 'danger';
  /** Pressing an action hides the toast. */
  actions?: readonly Action[];
  /** A second row. Pressing a chip leaves the toast open. */
  chips?: { label: string; items: readonly ToastChip[] };
}

export interface ToastController {
  /** Replaces the current toast, if any. */
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
}

export const ToastContext = createContext<ToastController | null>(null);

export function useToast(): ToastController {
  const controller = useContext(ToastContext);
  if (!controller) {
    throw new Error('useToast must be called inside a ToastProvider.');
  }
  return controller;
}
