import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { PressableField } from '@/components/PressableField';
import { parseCalendarDate, toCalendarDate } from '@/domain/calendarDate';
import type { CalendarDate } from '@/domain/records';
import { useApp } from '@/state/AppContext';
import { useToday } from '@/state/hooks';

interface DateFieldProps {
  label: string;
  value: CalendarDate | null;
  onChange: (value: CalendarDate) => void;
  /** Makes the field optional. */
  onClear?: () => void;
  placeholder?: string;
  icon?: LucideIcon;
  minimumDate?: Date;
  maximumDate?: Date;
  error?: string;
  hint?: string;
}

export function DateField({
  label,
  value,
  onChange,
  onClear,
  placeholder = 'Pick a date',
  icon = Calendar,
  minimumDate,
  maximumDate,
  error,
  hint,
}: DateFieldProps): ReactElement {
  const { services, dateFormatter } = useApp();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = value === null ? null : parseCalendarDate(value);

  return (
    <>
      <PressableField
        label={label}
        value={date && dateFormatter.formatLongDate(date)}
        placeholder={placeholder}
        icon={icon}
        isOptional={onClear !== undefined}
        error={error}
        hint={hint}
        onClear={onClear}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      />
      {isPickerOpen && (
        <services.DatePicker
          title={label}
          mode="date"
          initialValue={date ?? today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(pickedDate) => {
            setIsPickerOpen(false);
            onChange(toCalendarDate(pickedDate));
          }}
        />
      )}
    </>
  );
}
