import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Text } from '@/components/Text';
import { MAX_TAG_COUNT } from '@/domain/limits';
import { isSameTag, normalizeTags } from '@/domain/tags';

import { AddTagSheet } from './AddTagSheet';
import { useAllTags } from './useAllTags';

const POPULAR_TAG_COUNT = 3;

/** Edits the `tags` field of the enclosing `FormProvider`. */
export function TagsField(): ReactElement {
  const { field } = useController<{ tags: string[] }, 'tags'>({ name: 'tags' });
  const allTags = useAllTags().map(({ tag }) => tag);
  // A chip stays in its position when it is deselected.
  const [initialTags] = useState(field.value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFull = field.value.length >= MAX_TAG_COUNT;
  const shownTags = normalizeTags([
    ...initialTags,
    ...allTags.slice(0, POPULAR_TAG_COUNT),
    ...field.value,
  ]);

  function hasTag(tag: string): boolean {
    return field.value.some((selectedTag) => isSameTag(selectedTag, tag));
  }

  function addTag(tag: string): void {
    field.onChange(normalizeTags([...field.value, tag], allTags));
  }

  function removeTag(tag: string): void {
    field.onChange(field.value.filter((selectedTag) => !isSameTag(selectedTag, tag)));
  }

  return (
    <>
      <ChipRow>
        {shownTags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            isSelected={hasTag(tag)}
            isDisabled={isFull && !hasTag(tag)}
            onPress={() => (hasTag(tag) ? removeTag(tag) : addTag(tag))}
          />
        ))}
        <Chip
          label="Tag"
          accessibilityLabel="Add a tag"
          icon={Plus}
          isDisabled={isFull}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      {isFull && <Text variant="secondary">A book can have up to {MAX_TAG_COUNT} tags.</Text>}
      {isSheetOpen && (
        <AddTagSheet
          availableTags={allTags.filter((tag) => !hasTag(tag))}
          onAdd={addTag}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
