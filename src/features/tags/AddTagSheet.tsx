import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { FormTextField } from '@/components/FormTextField';
import { Sheet } from '@/components/sheet/Sheet';
import { tagFormSchema } from '@/domain/fieldSchemas';
import { foldText } from '@/domain/searchText';
import { useFormSubmission } from '@/features/forms/useFormSubmission';

const MAX_SUGGESTION_COUNT = 12;

interface AddTagSheetProps {
  /** The existing tags that the book does not have. */
  availableTags: readonly string[];
  onAdd: (tag: string) => void;
  onClose: () => void;
}

export function AddTagSheet({ availableTags, onAdd, onClose }: AddTagSheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(tagFormSchema), defaultValues: { tag: '' } });
  const { submitForm } = useFormSubmission(form);
  const typedText = foldText(useWatch({ control: form.control, name: 'tag' }).trim());
  const suggestions = availableTags
    .filter((tag) => foldText(tag).includes(typedText))
    .slice(0, MAX_SUGGESTION_COUNT);

  function addTag({ tag }: { tag: string }): void {
    onAdd(tag);
    onClose();
  }

  return (
    <Sheet
      title="Add a tag"
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Add tag" onPress={() => submitForm(addTag)} />}
    >
      <FormTextField
        control={form.control}
        name="tag"
        label="Tag"
        placeholder="Bedtime, Library…"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm(addTag)}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((tag) => (
            <Chip key={tag} label={tag} onPress={() => addTag({ tag })} />
          ))}
        </ChipRow>
      )}
    </Sheet>
  );
}
