import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StackScreen } from '@/components/StackScreen';
import { bookOptionsFormSchema } from '@/domain/fieldSchemas';
import { normalizeIsbn } from '@/domain/isbn';
import { BarcodePanel } from '@/features/addBook/BarcodePanel';
import { FoundBookCard } from '@/features/addBook/FoundBookCard';
import { KeywordResults } from '@/features/addBook/KeywordResults';
import { LookupStatus } from '@/features/addBook/LookupStatus';
import { ManualEntryButtons } from '@/features/addBook/ManualEntryButtons';
import { SaveBookButtons } from '@/features/addBook/SaveBookButtons';
import { useBookSelection } from '@/features/addBook/useBookSelection';
import { useDefaultBookOptions } from '@/features/addBook/useDefaultBookOptions';
import { type SaveMode, useSaveNewBook } from '@/features/addBook/useSaveNewBook';
import { useFormSubmission } from '@/features/forms/useFormSubmission';
import type { ScreenProps } from '@/navigation/routes';
import { useApp } from '@/state/AppContext';
import { useDocument } from '@/state/hooks';
import { type AddBookMethod, addBookMethodDocument } from '@/state/preferences';

const METHOD_OPTIONS = [
  { value: 'keyword', label: 'Keyword' },
  { value: 'barcode', label: 'Barcode' },
] as const;

export function AddBookScreen(props: ScreenProps<'AddBook'>): ReactElement {
  return <AddBookForm key={props.route.params?.formKey} {...props} />;
}

function AddBookForm({ route, navigation }: ScreenProps<'AddBook'>): ReactElement {
  const { store } = useApp();
  const lastMethod = useDocument(addBookMethodDocument);
  const method = route.params?.method ?? lastMethod;
  const [isEditingBook, setIsEditingBook] = useState(false);
  const [keywords, setKeywords] = useState('');
  const { selection, selectIsbn, selectResult, clearSelection, deletedBookSheet } =
    useBookSelection();
  const foundBook = selection?.status === 'found' ? selection.book : null;

  const defaultValues = useDefaultBookOptions(route.params?.list);
  const form = useForm({ resolver: zodResolver(bookOptionsFormSchema), defaultValues });
  const { submitForm, unlockForm } = useFormSubmission(form);
  const { saveNewBook, returnToList } = useSaveNewBook();

  function changeMethod(nextMethod: AddBookMethod): void {
    clearSelection();
    setKeywords('');
    navigation.setParams({ method: nextMethod });
    void store.writeDocument(addBookMethodDocument, () => nextMethod);
  }

  function enterManually(): void {
    const isbn = selection?.isbn ?? normalizeIsbn(keywords);
    const typedDetails = isbn === null ? { title: keywords } : { isbn };
    navigation.navigate('ManualBook', {
      details: foundBook ?? typedDetails,
      options: form.getValues(),
    });
  }

  function saveFoundBook(mode: SaveMode): void {
    if (!foundBook) return;
    submitForm(async (options) => {
      const savedList = await saveNewBook({ ...foundBook, ...options }, mode);
      if (mode !== 'addAnother') return returnToList(savedList);
      clearSelection();
      form.reset({ ...form.getValues(), note: '', coverPhotoId: null });
      unlockForm();
    });
  }

  const isSearching = method === 'keyword' && !selection;

  return (
    <FormProvider {...form}>
      <StackScreen
        title="Add a book"
        onBack={navigation.goBack}
        footer={
          foundBook && (
            <SaveBookButtons
              addAnotherLabel={`Save and ${method === 'barcode' ? 'scan' : 'add'} another`}
              onSave={saveFoundBook}
            />
          )
        }
      >
        <SegmentedControl
          label="How to find the book"
          options={METHOD_OPTIONS}
          value={method}
          onChange={changeMethod}
        />
        {method === 'barcode' && (
          <BarcodePanel
            isCompact={selection !== null}
            hasFoundBook={foundBook !== null}
            isPaused={isEditingBook}
            onIsbn={selectIsbn}
            onSearchByKeyword={() => changeMethod('keyword')}
          />
        )}
        {isSearching && (
          <SearchField
            label="Search for a book"
            placeholder="Title, author or ISBN"
            value={keywords}
            onChangeText={setKeywords}
            autoFocus={keywords === ''}
          />
        )}
        <ManualEntryButtons onIsbn={selectIsbn} onEnterManually={enterManually} />
        {isSearching && (
          <KeywordResults
            keywords={keywords}
            onSelect={selectResult}
            onEnterManually={enterManually}
          />
        )}
        {foundBook && (
          <FoundBookCard
            key={foundBook.isbn}
            book={foundBook}
            onDismiss={clearSelection}
            onEditingChange={setIsEditingBook}
          />
        )}
        {selection && selection.status !== 'found' && (
          <LookupStatus
            status={selection.status}
            subject={`ISBN ${selection.isbn}`}
            onRetry={selection.retry}
            onEnterManually={enterManually}
          />
        )}
        {deletedBookSheet}
      </StackScreen>
    </FormProvider>
  );
}
