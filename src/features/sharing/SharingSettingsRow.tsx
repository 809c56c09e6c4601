import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { SettingsRow } from '@/components/SettingsRow';

import { useAccount } from './syncHooks';
import { useSyncDescription } from './useSyncDescription';

export function SharingSettingsRow(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const { title } = useSyncDescription();
  return (
    <SettingsRow
      icon={Users}
      label="Sharing"
      value={account ? title : 'Off'}
      onPress={() => navigation.navigate('Sharing')}
    />
  );
}
