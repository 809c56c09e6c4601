import { useToast } from '@/components/toast/useToast';
import { useApp } from '@/state/AppContext';

/** Returns a function that opens the share sheet with a text, and shows a toast if that fails. */
export function useTextSharing(): (text: string) => void {
  const { shareSheet } = useApp().services;
  const { showToast } = useToast();
  return (text) => {
    shareSheet.shareText(text).catch(() => {
      showToast({ message: 'Couldn’t open the share sheet. Try again.', tone: 'danger' });
    });
  };
}
