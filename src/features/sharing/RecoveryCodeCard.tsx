import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { useToast } from '@/components/toast/useToast';
import { useApp } from '@/state/AppContext';

import { CodeCard } from './CodeCard';
import { useTextSharing } from './useTextSharing';

/** Three groups a line. A phone does not wrap text between a hyphen and a digit. */
function splitCodeLines(code: string): string {
  return code.replace(/^(\w{4}-\w{4}-\w{4})-/, '$1\n');
}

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
        {splitCodeLines(code)}
      </Text>
    </CodeCard>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 22, lineHeight: 34, letterSpacing: 1.5 },
});
