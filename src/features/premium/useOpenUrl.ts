import { useToast } from '@/components/toast/useToast';
import { useApp } from '@/state/AppContext';

/** Returns a function that opens a link outside the app and says so if no app can open it. */
export function useOpenUrl(): (url: string) => void {
  const { links } = useApp().services;
  const { showToast } = useToast();
  return (url) => {
    links
      .openUrl(url)
      .catch(() => showToast({ message: 'Couldn’t open the link', tone: 'danger' }));
  };
}
