import { useNavigation } from '@react-navigation/native';
import Baby from 'lucide-react-native/icons/baby';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import Info from 'lucide-react-native/icons/info';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { TabScreen } from '@/components/TabScreen';
import { formatList } from '@/domain/formatCount';
import { listChildShelves } from '@/domain/library/queries';
import { BackupSettingsRow } from '@/features/backup/BackupSettingsRow';
import { ChildSwitcher } from '@/features/children/ChildSwitcher';
import { PremiumSettingsGroup } from '@/features/premium/PremiumSettingsGroup';
import { AppearanceRow } from '@/features/settings/AppearanceRow';
import { SharingSettingsRow } from '@/features/sharing/SharingSettingsRow';
import { useEditableChildShelves, useLibrary } from '@/state/hooks';
import { spacing } from '@/theme/tokens';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const childNames = useLibrary(listChildShelves).map(({ child }) => child.name);
  const canEditAnyShelf = useEditableChildShelves().length > 0;

  return (
    <TabScreen title="Settings" leading={<ChildSwitcher />}>
      <View style={styles.groups}>
        <ListGroup title="Family">
          <SettingsRow
            icon={Baby}
            label="Children"
            value={formatList(childNames)}
            onPress={() => navigation.navigate('Children')}
          />
          <SharingSettingsRow />
        </ListGroup>
        <ListGroup title="Books">
          <SettingsRow
            icon={FileText}
            label="Reading list and PDF"
            onPress={() => navigation.navigate('ReadingList')}
          />
          {canEditAnyShelf && (
            <SettingsRow icon={Tag} label="Tags" onPress={() => navigation.navigate('Tags')} />
          )}
          {canEditAnyShelf && (
            <SettingsRow
              icon={Trash}
              label="Recently Deleted"
              onPress={() => navigation.navigate('RecentlyDeleted')}
            />
          )}
        </ListGroup>
        <ListGroup title="Your records">
          <BackupSettingsRow />
          {canEditAnyShelf && (
            <SettingsRow
              icon={FileDown}
              label="Import from CSV"
              onPress={() => navigation.navigate('Import')}
            />
          )}
          <SettingsRow
            icon={FileUp}
            label="Export to CSV"
            onPress={() => navigation.navigate('Export')}
          />
        </ListGroup>
        <PremiumSettingsGroup />
        <ListGroup title="App">
          <AppearanceRow />
          <SettingsRow icon={Info} label="About" onPress={() => navigation.navigate('About')} />
        </ListGroup>
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ groups: { gap: spacing.xl, paddingTop: spacing.sm } });
