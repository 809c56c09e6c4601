import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { CheckboxRow } from '@/components/CheckboxRow';
import { ListGroup } from '@/components/ListGroup';
import { formatCount } from '@/domain/formatCount';
import type { Library } from '@/domain/library/library';
import { type ChildShelf, listBooks } from '@/domain/library/queries';
import { getShelfTotal } from '@/domain/totals';
import { useLibrary } from '@/state/hooks';

interface ChildrenFieldProps {
  title: string;
  footnote?: string;
  childShelves: readonly ChildShelf[];
  /** The ids of the checked shelves. */
  value: readonly string[];
  onChange: (shelfIds: string[]) => void;
}

export function describeShelfSize(library: Library, shelfId: string): string {
  const books = formatCount(listBooks(library, shelfId, 'read').length, 'book');
  return `${books} · ${formatCount(getShelfTotal(library, shelfId), 'reading')}`;
}

export function ChildrenField({
  title,
  footnote,
  childShelves,
  value,
  onChange,
}: ChildrenFieldProps): ReactElement {
  const library = useLibrary((current) => current);
  return (
    <ListGroup title={title} footnote={footnote}>
      {childShelves.map(({ child, shelf }) => (
        <CheckboxRow
          key={shelf.id}
          label={child.name}
          description={describeShelfSize(library, shelf.id)}
          leading={<Avatar name={child.name} accentColor={child.accentColor} />}
          isChecked={value.includes(shelf.id)}
          onChange={(isChecked) =>
            onChange(isChecked ? [...value, shelf.id] : value.filter((id) => id !== shelf.id))
          }
        />
      ))}
    </ListGroup>
  );
}
