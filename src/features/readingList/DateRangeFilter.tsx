import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { DATE_RANGE_PRESETS, type DateRangePreset } from '@/domain/readingList';

interface DateRangeFilterProps {
  /** Null while the range is one that the user picked. */
  preset: DateRangePreset | null;
  onSelectPreset: (preset: DateRangePreset) => void;
  onPickDates: () => void;
}

const PRESET_LABELS: Record<DateRangePreset, string> = {
  all: 'All dates',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisYear: 'This year',
  lastYear: 'Last year',
};

export function DateRangeFilter({
  preset,
  onSelectPreset,
  onPickDates,
}: DateRangeFilterProps): ReactElement {
  return (
    <ChipRow layout="scroll">
      <Chip
        role="radio"
        label="Pick dates"
        icon={CalendarRange}
        isSelected={preset === null}
        onPress={onPickDates}
      />
      {DATE_RANGE_PRESETS.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={PRESET_LABELS[value]}
          isSelected={value === preset}
          onPress={() => onSelectPreset(value)}
        />
      ))}
    </ChipRow>
  );
}
