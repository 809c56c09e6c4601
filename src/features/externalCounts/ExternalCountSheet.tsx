import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { Sheet } from '@/components/sheet/Sheet';
import { parseCalendarDate, toCalendarDate } from '@/domain/calendarDate';
import { addExternalCount, editExternalCount } from '@/domain/commands/externalCountCommands';
import { externalCountFormSchema } from '@/domain/fieldSchemas';
import { formatCount } from '@/domain/formatCount';
import type { ExternalCount } from '@/domain/records';
import { DateField } from '@/features/forms/DateField';
import { pickEditedFields } from '@/features/forms/pickEditedFields';
import { useFormSubmission } from '@/features/forms/useFormSubmission';
import { useCommandRunner } from '@/features/shell/useCommandRunner';
import { useApp } from '@/state/AppContext';
import { useNow } from '@/state/hooks';

import { useExternalCountDeletion } from './useExternalCountDeletion';

interface ExternalCountSheetProps {
  shelfId: string;
  /** Null for the whole shelf. */
  bookId: string | null;
  subtitle: string;
  /** The entry to edit. Without it, the sheet adds a new one. */
  entry?: ExternalCount;
  onClose: () => void;
}

export function ExternalCountSheet({
  shelfId,
  bookId,
  subtitle,
  entry,
  onClose,
}: ExternalCountSheetProps): ReactElement {
  const { store } = useApp();
  const now = useNow();
  const { showUndoToast } = useCommandRunner();
  const deleteEntryWithUndo = useExternalCountDeletion();
  const form = useForm({
    resolver: zodResolver(externalCountFormSchema),
    defaultValues: {
      readingCount: entry ? String(entry.readingCount) : '',
      enteredAt: entry?.enteredAt ?? null,
    },
  });
  const { isDirty, dirtyFields } = form.formState;
  const { submitForm } = useFormSubmission(form);
  const enteredAt = useController({ control: form.control, name: 'enteredAt' });

  async function saveEntry(values: z.output<typeof externalCountFormSchema>): Promise<void> {
    if (entry && !isDirty) return onClose();
    const editedFields = pickEditedFields(values, dirtyFields);
    const result = await (entry
      ? store.executeCommand(editExternalCount, { ...editedFields, externalCountId: entry.id })
      : store.executeCommand(addExternalCount, { ...values, shelfId, bookId }));
    onClose();
    showUndoToast(
      result,
      entry ? 'Count saved' : `Added ${formatCount(values.readingCount, 'reading')}`,
    );
  }

  return (
    <Sheet
      title="Readings counted elsewhere"
      subtitle={subtitle}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          label={entry ? 'Save count' : 'Add readings'}
          onPress={() => submitForm(saveEntry)}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="readingCount"
        label="Number of readings"
        hint="From a notebook, a sticker chart or another app."
        keyboardType="number-pad"
        autoFocus={!entry}
      />
      <DateField
        label="Counted on"
        value={toCalendarDate(enteredAt.field.value ?? now)}
        maximumDate={now}
        error={enteredAt.fieldState.error?.message}
        hint="They count toward a goal that was running on this date."
        onChange={(date) => enteredAt.field.onChange(parseCalendarDate(date).toISOString())}
      />
      {entry && (
        <Button
          label="Delete count"
          variant="dangerPlain"
          size="small"
          onPress={() => {
            onClose();
            void deleteEntryWithUndo(entry);
          }}
        />
      )}
    </Sheet>
  );
}
