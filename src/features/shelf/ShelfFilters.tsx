import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import type { BookFilter } from '@/domain/bookSearch';
import type { SortMode } from '@/domain/records';
import { isSameTag, type TagSummary } from '@/domain/tags';
import { spacing } from '@/theme/tokens';

import { SORT_MODE_LABELS } from './sortModeLabels';

interface ShelfFiltersProps {
  filter: BookFilter;
  tags: readonly TagSummary[];
  bookCount: number;
  sortMode: SortMode;
  onChange: (filter: BookFilter) => void;
  onOpenSortMenu: () => void;
}

export function ShelfFilters({
  filter,
  tags,
  bookCount,
  sortMode,
  onChange,
  onOpenSortMenu,
}: ShelfFiltersProps): ReactElement {
  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          label="Search the shelf"
          placeholder="Title, author or tag"
          value={filter.query}
          onChangeText={(query) => onChange({ ...filter, query })}
          style={styles.searchField}
        />
        <IconButton
          icon={ArrowDownUp}
          label={`Sort, ${SORT_MODE_LABELS[sortMode]}`}
          onPress={onOpenSortMenu}
        />
      </View>
      {tags.length > 0 && (
        <ChipRow layout="scroll">
          <Chip
            role="radio"
            label="All"
            count={bookCount}
            isSelected={filter.tag === null}
            onPress={() => onChange({ ...filter, tag: null })}
          />
          {tags.map(({ tag, bookCount: count }) => {
            const isSelected = filter.tag !== null && isSameTag(filter.tag, tag);
            return (
              <Chip
                key={tag}
                role="radio"
                label={tag}
                count={count}
                isSelected={isSelected}
                onPress={() => onChange({ ...filter, tag: isSelected ? null : tag })}
              />
            );
          })}
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  searchField: { flex: 1 },
});
