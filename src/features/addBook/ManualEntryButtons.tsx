import { zodResolver } from '@hookform/resolvers/zod';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Sheet } from '@/components/sheet/Sheet';
import { isbnFormSchema } from '@/domain/fieldSchemas';
import { IsbnField } from '@/features/books/IsbnField';
import { useFormSubmission } from '@/features/forms/useFormSubmission';

interface TypeIsbnSheetProps {
  onIsbn: (isbn: string) => void;
  onClose: () => void;
}

function TypeIsbnSheet({ onIsbn, onClose }: TypeIsbnSheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(isbnFormSchema), defaultValues: { isbn: '' } });
  const { submitForm } = useFormSubmission(form);

  function submitIsbn(): void {
    submitForm(({ isbn }) => {
      onClose();
      onIsbn(isbn);
    });
  }

  return (
    <Sheet
      title="Type the ISBN"
      subtitle="It’s above the barcode, or on the copyright page."
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Look it up" onPress={submitIsbn} />}
    >
      <FormProvider {...form}>
        <IsbnField autoFocus onSubmitEditing={submitIsbn} />
      </FormProvider>
    </Sheet>
  );
}

interface ManualEntryButtonsProps {
  onIsbn: (isbn: string) => void;
  onEnterManually: () => void;
}

/** Always shown, because a library sticker often covers the barcode. */
export function ManualEntryButtons({
  onIsbn,
  onEnterManually,
}: ManualEntryButtonsProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ChipRow>
        <Chip label="Type ISBN" icon={KeyboardIcon} onPress={() => setIsSheetOpen(true)} />
        <Chip label="Enter manually" icon={PencilLine} onPress={onEnterManually} />
      </ChipRow>
      {isSheetOpen && <TypeIsbnSheet onIsbn={onIsbn} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
