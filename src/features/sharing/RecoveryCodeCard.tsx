import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { useToast } from '@/components/toast/useToast';
import { useApp } from '@/state/AppContext';

import { CodeCard } from './CodeCard';
import { useTextSharing } from './useTextSharing';

export function RecoveryCodeCard({ code }: { code: string }): ReactElement {
  const { device } = useApp().services;
  const { showToast } = useToast();
  const shareText = useTextSharing();

  function copyCode(): void {
    device.copyText(code);
    showToast({ message: 'Recovery code copied' });
  }

  return (
    <CodeCard
      caption="Recovery code"
      footnote="Keep it private. Anyone who has it can sign in as you."
      primaryAction={{ label: 'Copy', icon: Copy, onPress: copyCode }}
      secondaryAction={{
        label: 'Share',
        icon: Share,
        onPress: () => shareText(`My Oncemore recovery code: ${code}`),
      }}
    >
      <Text selectable variant="code" align="center" style={styles.code}>
        {code}
      </Text>
    </CodeCard>
  );
}

const styles = StyleSheet.create({
  // Three groups of four fit on a line, on the narrowest phone and at the largest text size.
  code: { alignSelf: 'center', maxWidth: 246, fontSize: 22, lineHeight: 34, letterSpacing: 1.5 },
});
