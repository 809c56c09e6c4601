import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useRef } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { type DateRange, toInstantRange } from '@/domain/dateRange';
import { formatNumber } from '@/domain/formatCount';
import { getShelfActivity } from '@/domain/goals/shelfActivity';
import type { ChildShelf } from '@/domain/library/queries';
import type { ReadingRow } from '@/domain/readingList';
import { useApp } from '@/state/AppContext';

import { createPdfRequest, MAX_PDF_ROW_COUNT } from './pdf/createPdfRequest';

interface ExportPdfFooterProps {
  childShelf: ChildShelf;
  dateRange: DateRange;
  rows: readonly ReadingRow[];
  onNarrowRange: () => void;
}

export function ExportPdfFooter({
  childShelf,
  dateRange,
  rows,
  onNarrowRange,
}: ExportPdfFooterProps): ReactElement {
  const { store, services, dateFormatter } = useApp();
  const navigation = useNavigation();
  // The button is disabled only from the next render, and a phone converts one PDF at a time.
  const isExportingRef = useRef(false);

  async function sharePdf(): Promise<void> {
    const { externalTotal } = getShelfActivity(
      store.getState().library,
      childShelf.shelf.id,
      toInstantRange(dateRange),
    );
    const request = createPdfRequest({
      child: childShelf.child,
      rows,
      dateRange,
      externalTotal,
      dateFormatter,
      regionCode: services.device.getRegionCode(),
    });
    const location = await services.pdfExporter.exportPdf(request);
    // A long export can finish after the user has left the screen.
    if (navigation.isFocused()) await services.shareSheet.shareFile(location, 'application/pdf');
  }

  const exportMutation = useMutation({
    mutationFn: sharePdf,
    gcTime: 0,
    onSettled: () => {
      isExportingRef.current = false;
    },
  });

  function startExport(): void {
    if (isExportingRef.current) return;
    isExportingRef.current = true;
    exportMutation.mutate();
  }

  if (rows.length > MAX_PDF_ROW_COUNT) {
    return (
      <Banner
        tone="warning"

        message={`A PDF holds up to ${formatNumber(MAX_PDF_ROW_COUNT)} readings.`}
        action={{ label: 'Narrow the date range', onPress: onNarrowRange }}
      />
    );
  }
  return (
    <>
      {exportMutation.isError && (
        <Banner
          tone="danger"
          title="Couldn’t export the PDF"
          message="Your readings are safe. Try again, or pick a shorter date range."
        />
      )}
      <Button
        label="Export PDF"
        icon={Share}
        isLoading={exportMutation.isPending}
        isDisabled={rows.length === 0}
        onPress={startExport}
      />
    </>
  );
}
