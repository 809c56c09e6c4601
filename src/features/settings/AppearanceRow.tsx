import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactElement, useState } from 'react';

import { SettingsRow } from '@/components/SettingsRow';
import { MenuSheet } from '@/components/sheet/MenuSheet';
import { useApp } from '@/state/AppContext';
import { useDocument } from '@/state/hooks';
import { appearanceDocument } from '@/state/preferences';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Same as phone', icon: Smartphone },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
] as const;

export function AppearanceRow(): ReactElement {
  const { store } = useApp();
  const appearance = useDocument(appearanceDocument);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={SunMoon}
        label="Appearance"
        value={APPEARANCE_OPTIONS.find((option) => option.value === appearance)?.label}
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        title="Appearance"
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={APPEARANCE_OPTIONS.map(({ value, label, icon }) => ({
          label,
          icon,
          isChecked: value === appearance,
          onPress: () => void store.writeDocument(appearanceDocument, () => value),
        }))}
      />
    </>
  );
}
