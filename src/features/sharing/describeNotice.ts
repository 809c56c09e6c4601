import { formatCount } from '@/domain/formatCount';
import type { ShelfNotice } from '@/sync/notices';

interface NoticeText {
  title: string;
  message: string;
}

function describeCause({ kind, childName }: ShelfNotice): NoticeText {
  switch (kind) {
    case 'readOnly':
      return {
        title: `${childName}’s shelf is now read-only`,
        message: 'You’re a supporter now, so your latest changes weren’t saved.',
      };
    case 'memberRemoved':
      return {
        title: `You were removed from ${childName}’s shelf`,
        message: 'It’s no longer on this phone. Ask for a new invite to come back.',
      };
    case 'shelfDeleted':
      return {
        title: `${childName}’s shelf was deleted`,
        message: 'Its owner deleted it, so it’s no longer on this phone.',
      };
    case 'shelfLeft':
      return { title: `You left ${childName}’s shelf`, message: 'It’s no longer on this phone.' };
    case 'keptAsCopy':
      return {
        title: `${childName}’s shelf is now your own copy`,
        message: 'The shared shelf was deleted. Invite your family again to share this one.',
      };
  }
}

export function describeNotice(notice: ShelfNotice): NoticeText {
  const { title, message } = describeCause(notice);
  if (notice.droppedReadingCount === 0) return { title, message };
  const readings = formatCount(notice.droppedReadingCount, 'reading');
  return { title, message: `${message} ${readings} you logged didn’t reach the family.` };
}
