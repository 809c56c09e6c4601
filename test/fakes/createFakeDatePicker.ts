import { useEffect } from 'react';

import type { DatePicker, DatePickerProps } from '@/services/DatePicker';

import { runInAct } from './runInAct';

export interface FakeDatePicker {
  Dialog: DatePicker;
  /** The props of the open dialog, or null. */
  dialogProps: DatePickerProps | null;
  /** Passes `value` on even if it is out of range, as Android's time dialog can. */
  confirmDate(value: Date): Promise<void>;
  cancelDialog(): Promise<void>;
}

export function createFakeDatePicker(): FakeDatePicker {
  function Dialog(props: DatePickerProps): null {
    useEffect(() => {
      picker.dialogProps = props;
      return () => {
        picker.dialogProps = null;
      };
    }, [props]);
    return null;
  }

  function getOpenDialog(): DatePickerProps {
    if (!picker.dialogProps) throw new Error('No DatePicker is mounted.');
    return picker.dialogProps;
  }

  const picker: FakeDatePicker = {
    Dialog,
    dialogProps: null,
    async confirmDate(value) {
      await runInAct(() => getOpenDialog().onConfirm(value));
    },
    async cancelDialog() {
      await runInAct(() => getOpenDialog().onCancel());
    },
  };
  return picker;
}
