import { useMutation } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hash from 'lucide-react-native/icons/hash';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { StackScreen } from '@/components/StackScreen';
import { createExportFileName, serializeShelfCsv } from '@/domain/csv/serializeShelfCsv';
import { formatNumber } from '@/domain/formatCount';
import { listBooks, listReadings } from '@/domain/library/queries';
import { getShelfTotal } from '@/domain/totals';
import { ChildSwitcher } from '@/features/children/ChildSwitcher';
import { waitForPaint } from '@/features/csv/waitForPaint';
import { Introduction } from '@/features/sharing/Introduction';
import { useRootNavigation } from '@/features/shell/useRootNavigation';
import { getExportLocation } from '@/services/FileStore';
import { useApp } from '@/state/AppContext';
import { useLibrary, useSelectedChildShelf } from '@/state/hooks';

export function ExportScreen(): ReactElement {
  const navigation = useRootNavigation();
  const { services } = useApp();
  const { child, shelf } = useSelectedChildShelf();
  const library = useLibrary((current) => current);
  const books = listBooks(library, shelf.id);
  const wantListCount = listBooks(library, shelf.id, 'want').length;
  const readingCount = books.reduce((sum, { id }) => sum + listReadings(library, id).length, 0);
  const externalReadingCount = getShelfTotal(library, shelf.id) - readingCount;
  const hasRecords = books.length + externalReadingCount > 0;

  async function shareCsv(): Promise<void> {
    await waitForPaint();
    const name = createExportFileName(child.name, services.getNow());
    const location = getExportLocation(name);
    await services.fileStore.writeText(location, serializeShelfCsv(library, shelf.id));
    // A long export can finish after the user has left the screen.
    if (navigation.isFocused()) await services.shareSheet.shareFile(location, 'text/csv');
  }

  const exportMutation = useMutation({ mutationFn: shareCsv, gcTime: 0 });

  return (
    <StackScreen
      title="Export"
      onBack={navigation.goBack}
      scrollResetKey={exportMutation.isError}
      footer={
        hasRecords && (
          <Button
            label="Export CSV"
            icon={Share}
            isLoading={exportMutation.isPending}
            onPress={() => exportMutation.mutate()}
          />
        )
      }
    >
      {exportMutation.isError && (
        <Banner
          tone="danger"
          title="Couldn’t export the file"
          message="Your readings are safe. Check that the phone has free space, and try again."
        />
      )}
      <View style={styles.switcher}>
        <ChildSwitcher />
      </View>
      {hasRecords ? (
        <>
          <Introduction
            title="Take it with you"
            message={`${child.name}’s books and readings as a spreadsheet for Excel, Numbers or Google Sheets.`}
          />
          <ListGroup
            title="In the file"
            footnote="Readings come with their times, moods and comments. Cover photos and goals aren’t included."
          >
            <SettingsRow
              icon={BookOpen}
              label="Books on the shelf"
              value={formatNumber(books.length - wantListCount)}
            />
            <SettingsRow icon={Bookmark} label="Want to Read" value={formatNumber(wantListCount)} />
            <SettingsRow icon={CalendarDays} label="Readings" value={formatNumber(readingCount)} />
            <SettingsRow
              icon={Hash}
              label="Counted elsewhere"
              value={formatNumber(externalReadingCount)}
            />
          </ListGroup>
        </>
      ) : (
        <EmptyState
          illustration="report"
          title="Nothing to export yet"
          message={`Once ${child.name} has a book, you can save the shelf as a spreadsheet here.`}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ switcher: { flexDirection: 'row' } });
