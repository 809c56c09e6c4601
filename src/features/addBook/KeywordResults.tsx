import { skipToken, useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { type BookLookupResult, searchCatalog } from '@/api/books';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { findBookByIsbn } from '@/domain/bookMatching';
import { cleanText, countCodePoints } from '@/domain/fieldSchemas';
import { BookCover } from '@/features/books/BookCover';
import { formatCredits } from '@/features/books/formatCredits';
import { useApp } from '@/state/AppContext';
import { useLibrary, useSelectedChildShelf } from '@/state/hooks';

import { LookupStatus } from './LookupStatus';

const MIN_KEYWORD_LENGTH = 2;
const DEBOUNCE_MS = 250;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

interface KeywordResultsProps {
  keywords: string;
  onSelect: (result: BookLookupResult) => void;
  onEnterManually: () => void;
}

export function KeywordResults({
  keywords,
  onSelect,
  onEnterManually,
}: KeywordResultsProps): ReactElement {
  const { httpClient } = useApp();
  const { shelf } = useSelectedChildShelf();
  const library = useLibrary((currentLibrary) => currentLibrary);
  const query = useDebouncedText(cleanText(keywords));
  const isLongEnough = countCodePoints(query) >= MIN_KEYWORD_LENGTH;
  // Each query has its own cache entry, so a late response cannot replace a newer one.
  const search = useQuery({
    queryKey: ['bookSearch', query],
    queryFn: isLongEnough ? ({ signal }) => searchCatalog(httpClient, query, signal) : skipToken,
    staleTime: Infinity,
  });

  if (!isLongEnough) {
    return (
      <EmptyState
        illustration="noMatches"
        title="Which book is it?"
        message="Type at least two letters of the book’s title or its author’s name."
      />
    );
  }
  if (!search.data?.length) {
    const problem = search.isError ? 'failed' : 'notFound';
    return (
      <LookupStatus
        status={search.isPending || search.isFetching ? 'loading' : problem}
        subject={`“${query}”`}
        onRetry={() => void search.refetch()}
        onEnterManually={onEnterManually}
      />
    );
  }
  return (
    <ListGroup>
      {search.data.map((result) => (
        <ListRow
          key={result.isbn}
          title={result.title}
          subtitle={formatCredits(result)}
          leading={<BookCover book={result} size={52} />}
          hasChevron
          onPress={() => {
            Keyboard.dismiss();
            onSelect(result);
          }}
        >
          {findBookByIsbn(library, shelf.id, result.isbn) && (
            <Text variant="metadata" tone="accent">
              Already added
            </Text>
          )}
        </ListRow>
      ))}
    </ListGroup>
  );
}
