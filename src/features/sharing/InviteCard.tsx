import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import type { NewInvite } from '@/api/sharing';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import { formatCode } from '@/domain/codes';
import { useApp } from '@/state/AppContext';
import { useLibrary, useToday } from '@/state/hooks';

import { CodeCard } from './CodeCard';
import { formatInviteTitle, formatShelfNames, listChildNames } from './describeInvite';
import { QrCode } from './QrCode';
import { useOpenInvites } from './sharingQueries';
import { useTextSharing } from './useTextSharing';

/** Renders nothing once the invite is used or revoked. */
export function InviteCard({ invite }: { invite: NewInvite }): ReactElement | null {
  const { dateFormatter } = useApp();
  const today = useToday();
  const library = useLibrary((current) => current);
  const shareText = useTextSharing();
  const openInvite = useOpenInvites().data?.find(({ inviteId }) => inviteId === invite.inviteId);
  const [isQrCodeShown, setIsQrCodeShown] = useState(false);
  if (!openInvite) return null;

  const childNames = listChildNames(library, openInvite.shelfIds);
  const title = formatInviteTitle(openInvite.role, childNames);
  const code = formatCode(invite.code);
  const lastDay = dateFormatter.formatMonthAndDay(new Date(invite.expiresAt), today);
  const message = [
    `Join ${formatShelfNames(childNames)} on Oncemore: ${invite.inviteUrl}`,
    `Or choose “I have an invite” in the app and enter ${code}. It works once, until ${lastDay}.`,
  ].join('\n\n');
  const codeText = (
    <Text selectable variant="code" align="center">
      {code}
    </Text>
  );

  return (
    <>
      <CodeCard
        caption={title}
        footnote={`Works once, until ${lastDay}`}
        primaryAction={{ label: 'Send link', icon: Share, onPress: () => shareText(message) }}
        secondaryAction={{
          label: 'Show QR',
          icon: QrCodeIcon,
          onPress: () => setIsQrCodeShown(true),
        }}
      >
        {codeText}
      </CodeCard>
      {isQrCodeShown && (
        <Sheet title="Scan to join" subtitle={title} onClose={() => setIsQrCodeShown(false)}>
          <QrCode value={invite.inviteUrl} label="QR code of the invite link" />
          {codeText}
          <Text tone="secondary" align="center">
            Point the other phone’s camera at this, or type the code in Oncemore.
          </Text>
        </Sheet>
      )}
    </>
  );
}
