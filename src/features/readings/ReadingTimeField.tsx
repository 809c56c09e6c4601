import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatAge } from '@/domain/age';
import { parseCalendarDate } from '@/domain/calendarDate';
import type { Child, Instant } from '@/domain/records';
import { useApp } from '@/state/AppContext';
import { useToday } from '@/state/hooks';

const BEDTIME = { hours: 19, minutes: 30 };

interface ReadingTimeFieldProps {
  child: Child;
  /** Null means now. */
  value: Instant | null;
  error?: string;
  onChange: (value: Instant | null) => void;
}

export function ReadingTimeField({
  child,
  value,
  error,
  onChange,
}: ReadingTimeFieldProps): ReactElement {
  const { services, dateFormatter } = useApp();
  const today = useToday();
  const [pickerOpenedAt, setPickerOpenedAt] = useState<Date | null>(null);
  const lastNight = set(addDays(today, -1), BEDTIME).toISOString();
  const pickedTime = value === null || value === lastNight ? null : new Date(value);
  const pickedLabel = pickedTime && dateFormatter.formatRelativeDateTime(pickedTime, today);
  const age = formatAge(child.birthday, value ?? today);

  return (
    <Section title={age === null ? 'When' : `When · ${child.name} is ${age}`}>
      <ChipRow>
        <Chip role="radio" label="Now" isSelected={value === null} onPress={() => onChange(null)} />
        <Chip
          role="radio"
          label="Last night"
          isSelected={value === lastNight}
          onPress={() => onChange(lastNight)}
        />
        <Chip
          role="button"
          label={pickedLabel ?? 'Pick a date'}
          accessibilityLabel={pickedLabel ? `Change the date, ${pickedLabel}` : undefined}
          icon={Calendar}
          isSelected={pickedTime !== null}
          onPress={() => {
            Keyboard.dismiss();
            setPickerOpenedAt(services.getNow());
          }}
        />
      </ChipRow>
      {error !== undefined && (
        <Text role="alert" variant="secondary" tone="danger">
          {error}
        </Text>
      )}
      {pickerOpenedAt && (
        <services.DatePicker
          title="Date of the reading"
          mode="datetime"
          initialValue={value === null ? pickerOpenedAt : new Date(value)}
          minimumDate={child.birthday === null ? undefined : parseCalendarDate(child.birthday)}
          maximumDate={pickerOpenedAt}
          onCancel={() => setPickerOpenedAt(null)}
          onConfirm={(time) => {
            setPickerOpenedAt(null);
            onChange(time.toISOString());
          }}
        />
      )}
    </Section>
  );
}
