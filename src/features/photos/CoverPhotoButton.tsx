import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { type MenuItem, MenuSheet } from '@/components/sheet/MenuSheet';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme/tokens';

import type { CoverPhotoPicker } from './useCoverPhotoPicker';

export function getCoverPhotoLabel({ photoId }: CoverPhotoPicker): string {
  return photoId === null ? 'Add a cover photo' : 'Change cover photo';
}

interface CoverPhotoButtonProps {
  picker: CoverPhotoPicker;
  children: ReactNode;
}

/** Opens the menu that takes, chooses or removes the photo. */
export function CoverPhotoButton({ picker, children }: CoverPhotoButtonProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const items: MenuItem[] = [
    { label: 'Take a photo', icon: Camera, onPress: () => picker.pickPhoto('camera') },
    { label: 'Choose a photo', icon: Images, onPress: () => picker.pickPhoto('library') },
  ];
  if (picker.photoId !== null) {
    items.push({ label: 'Remove photo', icon: Trash, isDanger: true, onPress: picker.removePhoto });
  }

  function openMenu(): void {
    Keyboard.dismiss();
    setIsMenuOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={getCoverPhotoLabel(picker)}
        aria-busy={picker.isPicking}
        disabled={picker.isPicking}
        onPress={openMenu}
        style={styles.button}
      >
        {children}
      </Touchable>
      {isMenuOpen && (
        <MenuSheet title="Cover photo" items={items} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
