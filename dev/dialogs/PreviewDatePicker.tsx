import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type FormEvent, type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import type { DatePickerProps } from '@/services/DatePicker';

import { showDialog } from './showDialog';

const INPUTS = {
  date: { label: 'Date', type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { label: 'Date and time', type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function PreviewDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    showDialog(props.title, <DateForm {...props} />, props.onCancel),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function DateForm(props: DatePickerProps): ReactNode {
  const { label, type, pattern } = INPUTS[props.mode];
  const [value, setValue] = useState(format(props.initialValue, pattern));

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    // As on a phone, choosing a date keeps the initial time of day.
    const time = props.mode === 'date' ? format(props.initialValue, "'T'HH:mm") : '';
    props.onConfirm(parseISO(value + time));
  }

  return (
    <form onSubmit={handleSubmit}>
      <label>
        {label}
        <input
          required
          type={type}
          value={value}
          min={props.minimumDate && format(props.minimumDate, pattern)}
          max={props.maximumDate && format(props.maximumDate, pattern)}
          onChange={(event) => setValue(event.target.value)}
        />
      </label>
      <div className="actions">
        <button type="button" onClick={props.onCancel}>
          Cancel
        </button>
        <button>OK</button>
      </div>
    </form>
  );
}
