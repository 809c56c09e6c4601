import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabScreen } from '@/components/TabScreen';
import { Text } from '@/components/Text';
import { useTabScreenInset } from '@/components/useTabScreenInset';
import { formatCount } from '@/domain/formatCount';
import { rankBooks, type RankedBook, type RankingPeriod } from '@/domain/ranking';
import { getExternalTotal } from '@/domain/totals';
import { ChildSwitcher } from '@/features/children/ChildSwitcher';
import { describePeriod, PERIOD_OPTIONS } from '@/features/ranking/rankingLabels';
import { RankingRow } from '@/features/ranking/RankingRow';
import { TopBookCard } from '@/features/ranking/TopBookCard';
import { useLibraryWhileFocused } from '@/features/shell/useLibraryWhileFocused';
import { useApp } from '@/state/AppContext';
import { useNow, useSelectedChildShelf } from '@/state/hooks';
import { spacing } from '@/theme/tokens';

export function RankingScreen(): ReactElement {
  const navigation = useNavigation();
  const { dateFormatter } = useApp();
  const { child, shelf } = useSelectedChildShelf();
  const library = useLibraryWhileFocused();
  const now = useNow();
  const [period, setPeriod] = useState<RankingPeriod>('all');
  const listRef = useRef<FlashListRef<RankedBook>>(null);
  useScrollToTop(listRef);
  const bottomInsetStyle = { paddingBottom: useTabScreenInset() };

  const ranking = useMemo(
    () => rankBooks(library, shelf.id, period, now),
    [library, shelf.id, period, now],
  );
  const topCount = ranking[0]?.readingCount ?? 0;
  const total = ranking.reduce((sum, entry) => sum + entry.readingCount, 0);
  const externalTotal = period === 'all' ? getExternalTotal(library, shelf.id) : 0;

  function renderEntry({ item, index }: { item: RankedBook; index: number }): ReactElement {
    const openBook = (): void => navigation.navigate('BookDetail', { bookId: item.book.id });
    if (index > 0) return <RankingRow entry={item} topCount={topCount} onPress={openBook} />;
    return <TopBookCard entry={item} isTied={ranking[1]?.rank === 1} onPress={openBook} />;
  }

  return (
    <TabScreen
      body="list"
      leading={<ChildSwitcher />}
      trailing={
        <IconButton
          icon={FileText}
          label="Reading list"
          onPress={() => navigation.navigate('ReadingList')}
        />
      }
    >
      <FlashList
        key={shelf.id}
        ref={listRef}
        data={ranking}
        keyExtractor={({ book }) => book.id}
        getItemType={(_, index) => (index === 0 ? 'top' : 'row')}
        renderItem={renderEntry}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle
              title="Ranking"
              caption={`${describePeriod(period, now, dateFormatter)} · ${formatCount(total, 'reading')}`}
            />
            <SegmentedControl
              label="Period"
              options={PERIOD_OPTIONS}
              value={period}
              onChange={setPeriod}
            />
          </View>
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <EmptyState
              illustration="trophy"
              title="No readings in this period"
              message={`The books that ${child.name} asks for again and again rise to the top here.`}
              action={{
                label: 'Go to the shelf',
                onPress: () => navigation.navigate('Home', { screen: 'Shelf' }),
              }}
            />
          </View>
        }
        ListFooterComponent={
          externalTotal > 0 ? (
            <Text variant="secondary" align="center" style={styles.footnote}>
              Plus {formatCount(externalTotal, 'reading')} counted elsewhere, not tied to a book.
            </Text>
          ) : null
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[styles.list, bottomInsetStyle]}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.md, paddingBottom: 14 },
  empty: { paddingTop: spacing.lg },
  footnote: { paddingTop: spacing.lg },
});
