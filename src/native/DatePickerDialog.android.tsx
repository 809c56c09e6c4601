import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { uses24HourClock } from 'react-native-localize';

import type { DatePickerProps } from '@/services/DatePicker';

import { clampDate } from './clampDate';

type DialogOptions = Parameters<typeof DateTimePickerAndroid.open>[0];

/** Resolves to null if the dialog is dismissed or cannot open. */
function openDialog(options: DialogOptions): Promise<Date | null> {
  return new Promise((resolve) => {
    function resolveWithoutValue(): void {
      resolve(null);
    }
    DateTimePickerAndroid.open({
      ...options,
      onValueChange(_event, value) {
        resolve(value);
      },
      onDismiss: resolveWithoutValue,
      onError: resolveWithoutValue,
    });
  });
}

/** Android has no combined dialog, so `datetime` opens the date dialog and then the time dialog. */
async function pickValue(props: DatePickerProps): Promise<Date | null> {
  const { mode, initialValue, minimumDate, maximumDate } = props;
  let value = await openDialog({ mode: 'date', value: initialValue, minimumDate, maximumDate });
  if (value !== null && mode === 'datetime') {
    value = await openDialog({ mode: 'time', value, is24Hour: uses24HourClock() });
  }
  if (value === null) return null;
  // The date dialog enforces the bounds by whole days, and the time dialog not at all.
  return clampDate(value, props);
}

export function DatePickerDialog(props: DatePickerProps): null {
  const startPicking = useEffectEvent(() => pickValue(props));
  const reportResult = useEffectEvent((value: Date | null) => {
    if (value === null) props.onCancel();
    else props.onConfirm(value);
  });

  useEffect(() => {
    let isPending = true;
    void startPicking().then((value) => {
      if (!isPending) return;
      isPending = false;
      reportResult(value);
    });
    return () => {
      if (!isPending) return;
      isPending = false;
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
