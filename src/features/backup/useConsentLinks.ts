import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useApp } from '@/state/AppContext';
import { readDocument } from '@/storage/snapshot';

import type { BackupController } from './backupController';
import { consentRouteDocument } from './backupDocuments';
import { parseCallbackUrl } from './driveConnection';

/** Finishes a connection when Google's consent page returns, also if that link starts the app. */
export function useConsentLinks(controller: BackupController): void {
  const { store, services } = useApp();
  const navigation = useNavigation();

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const result = url === null ? null : parseCallbackUrl(url);
      const routeName = readDocument(store.getState(), consentRouteDocument);
      // Android delivers a launch link again when the app is reopened from the recent apps.
      if (result === null || routeName === null) return;
      navigation.navigate(routeName);
      void controller.finishConnection(result);
    }
    void services.links.getInitialUrl().then(handleUrl);
    return services.links.subscribe(handleUrl);
  }, [controller, navigation, services, store]);
}
