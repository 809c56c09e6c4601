import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useApp } from '@/state/AppContext';

import { parseInviteLink } from './inviteLinks';

/** Opens the invite screen for an invite link. Mount it once, inside the NavigationContainer. */
export function InviteLinkListener(): null {
  const { links } = useApp().services;
  const navigation = useNavigation();

  useEffect(() => {
    function openInvite(url: string | null): void {
      const code = url === null ? null : parseInviteLink(url);
      if (code !== null) navigation.navigate('AcceptInvite', { code }, { pop: true });
    }
    void links.getInitialUrl().then(openInvite);
    return links.subscribe(openInvite);
  }, [links, navigation]);

  return null;
}
