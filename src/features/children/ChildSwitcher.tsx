import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';

import { Avatar } from '@/components/Avatar';
import { ChildSwitcherPill } from '@/components/ChildSwitcherPill';
import { type MenuItem, MenuSheet } from '@/components/sheet/MenuSheet';
import { formatAge } from '@/domain/age';
import { listChildShelves } from '@/domain/library/queries';
import { useApp } from '@/state/AppContext';
import { useLibrary, useSelectedChildShelf, useToday } from '@/state/hooks';
import { selectShelf } from '@/state/shelfActions';

/** The header control of each tab. */
export function ChildSwitcher(): ReactElement {
  const { store } = useApp();
  const navigation = useNavigation();
  const today = useToday();
  const selected = useSelectedChildShelf();
  const childShelves = useLibrary(listChildShelves);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const childItems = childShelves.map<MenuItem>(({ child, shelf }) => ({
    label: child.name,
    description: formatAge(child.birthday, today) ?? undefined,
    leading: <Avatar name={child.name} accentColor={child.accentColor} size={32} />,
    isChecked: shelf.id === selected.shelf.id,
    onPress: () => void selectShelf(store, shelf.id),
  }));

  return (
    <>
      <ChildSwitcherPill
        name={selected.child.name}
        age={formatAge(selected.child.birthday, today)}
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        title="Who are you reading to?"
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={[
          ...childItems,
          { label: 'Add a child', icon: UserPlus, onPress: () => navigation.navigate('AddChild') },
        ]}
      />
    </>
  );
}
