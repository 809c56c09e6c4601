import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheet/Sheet';
import type { DateRange } from '@/domain/dateRange';
import type { CalendarDate } from '@/domain/records';
import { DateField } from '@/features/forms/DateField';
import { useToday } from '@/state/hooks';

interface DateRangeSheetProps {
  initialRange: DateRange;
  onConfirm: (range: DateRange) => void;
  onClose: () => void;
}

/** A date that crosses the other one moves it along, so the range is never reversed. */
export function DateRangeSheet({
  initialRange,
  onConfirm,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const today = useToday();
  const [startDate, setStartDate] = useState(initialRange.startDate);
  const [endDate, setEndDate] = useState(initialRange.endDate);

  function changeStartDate(date: CalendarDate): void {
    setStartDate(date);
    if (endDate !== null && endDate < date) setEndDate(date);
  }

  function changeEndDate(date: CalendarDate): void {
    setEndDate(date);
    if (startDate !== null && startDate > date) setStartDate(date);
  }

  return (
    <Sheet
      title="Pick dates"
      onClose={onClose}
      footer={
        <Button
          label="Show readings"
          onPress={() => {
            onClose();
            onConfirm({ startDate, endDate });
          }}
        />
      }
    >
      <DateField
        label="From"
        placeholder="The first reading"
        value={startDate}
        maximumDate={today}
        onChange={changeStartDate}
        onClear={() => setStartDate(null)}
      />
      <DateField
        label="To"
        placeholder="Today"
        value={endDate}
        maximumDate={today}
        onChange={changeEndDate}
        onClear={() => setEndDate(null)}
      />
    </Sheet>
  );
}
