import type { DatePickerProps } from '@/services/DatePicker';

type DateBounds = Pick<DatePickerProps, 'minimumDate' | 'maximumDate'>;

export function clampDate(value: Date, { minimumDate, maximumDate }: DateBounds): Date {
  if (minimumDate !== undefined && value < minimumDate) return minimumDate;
  if (maximumDate !== undefined && value > maximumDate) return maximumDate;
  return value;
}
