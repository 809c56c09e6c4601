import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Member } from '@/api/sharing';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { type MenuItem, MenuSheet } from '@/components/sheet/MenuSheet';
import type { ChildShelf } from '@/domain/library/queries';
import type { Role } from '@/domain/records';
import { spacing } from '@/theme/tokens';

import { MemberActionDialog } from './MemberActionDialog';
import { listMemberActions, type MemberAction, ROLE_NAMES } from './roles';

const MENU_ITEMS: Record<MemberAction, Omit<MenuItem, 'onPress'>> = {
  makePartner: { label: 'Change to partner', description: 'Can add and edit', icon: Pencil },
  makeSupporter: { label: 'Change to supporter', description: 'Can only look', icon: Eye },
  handOver: { label: 'Hand over ownership', description: 'You become a partner', icon: Crown },
  remove: { label: 'Remove from shelf', icon: UserMinus, isDanger: true },
};

interface MemberMenuProps extends ChildShelf {
  member: Member;
  viewerRole: Role;
}

/** The button and menu for another member. It has no button if the viewer can change nothing. */
export function MemberMenu({ child, shelf, member, viewerRole }: MemberMenuProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [chosenAction, setChosenAction] = useState<MemberAction | null>(null);
  const items = listMemberActions(viewerRole, member.role).map((action) => ({
    ...MENU_ITEMS[action],
    onPress: () => setChosenAction(action),
  }));

  return (
    <>
      {items.length > 0 && (
        <IconButton
          icon={Ellipsis}
          label={`Options for ${member.displayName} on ${child.name}’s shelf`}
          variant="plain"
          onPress={() => setIsMenuOpen(true)}
          style={styles.button}
        />
      )}
      {isMenuOpen && (
        <MenuSheet
          title={member.displayName}
          subtitle={`${ROLE_NAMES[member.role]} on ${child.name}’s shelf`}
          leading={<Avatar name={member.displayName} variant="tinted" />}
          items={items}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {chosenAction && (
        <MemberActionDialog
          action={chosenAction}
          member={member}
          child={child}
          shelf={shelf}
          onClose={() => setChosenAction(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.md } });
