import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { SegmentedControl } from '@/components/SegmentedControl';
import { SourceNoteField } from '@/features/books/SourceNoteField';
import { SiblingsField } from '@/features/children/SiblingsField';
import { TagsField } from '@/features/tags/TagsField';
import { useSelectedChildShelf } from '@/state/hooks';

import type { BookOptionValues } from './useDefaultBookOptions';

const LIST_OPTIONS = [
  { value: 'read', label: 'Read' },
  { value: 'want', label: 'Want to Read' },
] as const;

/** Edits the list, tags, source note and siblings of the enclosing `FormProvider`. */
export function BookOptionsFields(): ReactElement {
  const { shelf } = useSelectedChildShelf();
  const list = useController<BookOptionValues, 'list'>({ name: 'list' }).field;
  const siblings = useController<BookOptionValues, 'siblingShelfIds'>({
    name: 'siblingShelfIds',
  }).field;
  const note = useWatch<BookOptionValues, 'note'>({ name: 'note' });

  return (
    <>
      <SegmentedControl
        label="List"
        options={LIST_OPTIONS}
        value={list.value}
        onChange={list.onChange}
      />
      <TagsField />
      {(list.value === 'want' || note !== '') && <SourceNoteField />}
      <SiblingsField
        title="Also add for"
        shelfId={shelf.id}
        value={siblings.value}
        onChange={siblings.onChange}
      />
    </>
  );
}
