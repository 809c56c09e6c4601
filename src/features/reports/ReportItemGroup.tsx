import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { MonthlyStatistics, ReportItem } from '@/api/reports';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

import { IconCover } from './IconCover';
import { ReportBookRow } from './ReportBookRow';
import { findBookTitle } from './reportText';

interface ReportItemGroupProps {
  title: string;
  /** Shown beside an item that is not about one book. */
  icon: LucideIcon;
  items: ReportItem[];
  statistics: MonthlyStatistics;
}

/** In React Native, a line count of 0 means no limit. */
const UNLIMITED_LINE_COUNT = 0;

export function ReportItemGroup({
  title,
  icon,
  items,
  statistics,
}: ReportItemGroupProps): ReactElement {
  return (
    <ListGroup title={title}>
      {items.map(({ bookId, text }, index) => {
        const bookTitle = findBookTitle(statistics, bookId);
        return bookId !== null && bookTitle !== null ? (
          <ReportBookRow key={index} bookId={bookId} title={bookTitle} text={text} />
        ) : (
          <ListRow
            key={index}
            title={text}
            titleVariant="body"
            titleLineCount={UNLIMITED_LINE_COUNT}
            leading={<IconCover icon={icon} />}
          />
        );
      })}
    </ListGroup>
  );
}
