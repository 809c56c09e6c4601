import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { MoodPicker } from '@/components/MoodPicker';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/sheet/Sheet';
import { editReading, logReading } from '@/domain/commands/readingCommands';
import { readingFormSchema } from '@/domain/fieldSchemas';
import type { Book, Child, Reading } from '@/domain/records';
import { getBookTotal } from '@/domain/totals';
import { BookCover } from '@/features/books/BookCover';
import { SiblingsField } from '@/features/children/SiblingsField';
import { pickEditedFields } from '@/features/forms/pickEditedFields';
import { useFormSubmission } from '@/features/forms/useFormSubmission';
import { useCommandRunner } from '@/features/shell/useCommandRunner';
import { useApp } from '@/state/AppContext';

import { describeTotal } from './describeTotal';
import { ReadingTimeField } from './ReadingTimeField';
import { useReadingDeletion } from './useReadingDeletion';

interface ReadingSheetProps {
  book: Book;
  child: Child;
  /** The reading to edit. Without it, the sheet logs a new one. */
  reading?: Reading;
  onClose: () => void;
}

export function ReadingSheet({ book, child, reading, onClose }: ReadingSheetProps): ReactElement {
  const { store, services } = useApp();
  const { showUndoToast } = useCommandRunner();
  const deleteReadingWithUndo = useReadingDeletion();
  const form = useForm({
    resolver: zodResolver(readingFormSchema),
    defaultValues: {
      readAt: reading?.readAt ?? null,
      mood: reading?.mood ?? null,
      comment: reading?.comment ?? '',
      siblingShelfIds: [],
    },
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const { submitForm } = useFormSubmission(form);
  const readAt = useController({ control, name: 'readAt' });
  const mood = useController({ control, name: 'mood' });
  const siblingShelfIds = useController({ control, name: 'siblingShelfIds' });

  async function saveReading(values: z.output<typeof readingFormSchema>): Promise<void> {
    if (reading && !isDirty) return onClose();
    const fields = {
      readAt: values.readAt ?? services.getNow().toISOString(),
      mood: values.mood,
      comment: values.comment,
    };
    if (reading) {
      const edit = { ...pickEditedFields(fields, dirtyFields), readingId: reading.id };
      showUndoToast(await store.executeCommand(editReading, edit), 'Reading saved');
    } else {
      const input = { ...fields, bookId: book.id, siblingShelfIds: values.siblingShelfIds };
      const result = await store.executeCommand(logReading, input);
      services.haptics.playTick();
      showUndoToast(result, describeTotal(getBookTotal(store.getState().library, book.id)));
    }
    onClose();
  }

  return (
    <Sheet
      title={reading ? 'Edit reading' : 'Log reading'}
      subtitle={book.title}
      leading={<BookCover book={book} size={44} />}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label="Save reading" onPress={() => submitForm(saveReading)} />}
    >
      <ReadingTimeField
        child={child}
        value={readAt.field.value}
        error={readAt.fieldState.error?.message}
        onChange={readAt.field.onChange}
      />
      <Section title="How did it go?">
        <MoodPicker value={mood.field.value} onChange={mood.field.onChange} />
      </Section>
      <FormTextField
        control={control}
        name="comment"
        label="Comment"
        placeholder="What do you want to remember?"
        multiline
      />
      {reading ? (
        <Button
          label="Delete reading"
          variant="dangerPlain"
          size="small"
          onPress={() => {
            onClose();
            void deleteReadingWithUndo(reading.id);
          }}
        />
      ) : (
        <SiblingsField
          title="Also listening"
          shelfId={book.shelfId}
          value={siblingShelfIds.field.value}
          onChange={siblingShelfIds.field.onChange}
        />
      )}
    </Sheet>
  );
}
