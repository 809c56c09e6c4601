import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { Sheet } from '@/components/sheet/Sheet';
import { removeTag, renameTag } from '@/domain/commands/tagCommands';
import { tagFormSchema } from '@/domain/fieldSchemas';
import { formatCount } from '@/domain/formatCount';
import type { TagSummary } from '@/domain/tags';
import { useFormSubmission } from '@/features/forms/useFormSubmission';
import { useCommandRunner } from '@/features/shell/useCommandRunner';
import { useEditableChildShelves } from '@/state/hooks';

interface EditTagSheetProps extends TagSummary {
  onClose: () => void;
}

export function EditTagSheet({ tag, bookCount, onClose }: EditTagSheetProps): ReactElement {
  const { runCommand, showUndoToast } = useCommandRunner();
  const shelfIds = useEditableChildShelves().map(({ shelf }) => shelf.id);
  const form = useForm({ resolver: zodResolver(tagFormSchema), defaultValues: { tag } });
  const { submitForm } = useFormSubmission(form);
  const books = formatCount(bookCount, 'book');

  async function saveName({ tag: newTag }: { tag: string }): Promise<void> {
    onClose();
    showUndoToast(await runCommand(renameTag, { shelfIds, tag, newTag }), `Renamed on ${books}`);
  }

  async function removeFromAllBooks(): Promise<void> {
    onClose();
    showUndoToast(await runCommand(removeTag, { shelfIds, tag }), `Removed from ${books}`);
  }

  return (
    <Sheet
      title="Edit tag"
      subtitle={`On ${books}`}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <Button label="Rename tag" onPress={() => submitForm(saveName)} />
          <Button
            label="Remove from all books"
            variant="dangerPlain"
            onPress={() => void removeFromAllBooks()}
          />
        </>
      }
    >
      <FormTextField control={form.control} name="tag" label="Tag name" returnKeyType="done" />
    </Sheet>
  );
}
