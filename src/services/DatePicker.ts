import type { ComponentType } from 'react';

export interface DatePickerProps {
  /** The dialog's title and accessible name, such as "Birthday". */
  title: string;
  mode: 'date' | 'datetime';
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** A modal dialog in local time. It opens when mounted; the caller unmounts it in a callback. */
export type DatePicker = ComponentType<DatePickerProps>;
