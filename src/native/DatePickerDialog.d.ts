import type { DatePicker } from '@/services/DatePicker';

export const DatePickerDialog: DatePicker;
