import type { ReactElement } from 'react';

import { CheckboxRow } from '@/components/CheckboxRow';
import { Cover } from '@/components/cover/Cover';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { RowIssue } from '@/domain/csv/importFile';
import type { PlannedItem } from '@/domain/csv/planImport';
import { formatNumber } from '@/domain/formatCount';
import { BookCover } from '@/features/books/BookCover';

import { describePlannedItem } from './importLabels';

const COVER_SIZE = 48;

interface PlannedItemRowProps {
  plannedItem: PlannedItem;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function PlannedItemRow({ plannedItem, ...selection }: PlannedItemRowProps): ReactElement {
  const { book, item } = plannedItem;
  const title = book?.title ?? item.details?.title ?? 'Whole shelf';
  return (
    <CheckboxRow
      label={title}
      description={describePlannedItem(plannedItem)}
      leading={
        book ? (
          <BookCover book={book} size={COVER_SIZE} />
        ) : (
          <Cover title={title} size={COVER_SIZE} />
        )
      }
      {...selection}
    />
  );
}

export function IssueRow({ issue }: { issue: RowIssue }): ReactElement {
  return (
    <ListRow title={issue.title ?? 'Untitled row'} subtitle={issue.reason}>
      <Text variant="metadata" tone="warning">
        Line {formatNumber(issue.lineNumber)}
      </Text>
    </ListRow>
  );
}
