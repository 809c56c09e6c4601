import { act, render } from '@testing-library/react-native';

import { DatePickerDialog } from '@/native/DatePickerDialog.android';
import type { DatePickerProps } from '@/services/DatePicker';

interface DialogOptions {
  mode: string;
  value: Date;
  onValueChange: (event: unknown, value: Date) => void;
  onDismiss: () => void;
}

const mockOpen = jest.fn<undefined, [DialogOptions]>();
const mockDismiss = jest.fn();

jest.mock('react-native-localize', () => ({ uses24HourClock: () => false }));
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {
    open(options: DialogOptions) {
      mockOpen(options);
    },
    dismiss: (mode: string): unknown => mockDismiss(mode),
  },
}));

const NOW = new Date(2026, 5, 15, 19, 30);
const YESTERDAY = new Date(2026, 5, 14, 19, 30);

function createProps(mode: DatePickerProps['mode']): DatePickerProps {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  return { title: 'Read on', mode, initialValue: NOW, maximumDate: NOW, ...callbacks };
}

async function confirmDialog(value: Date): Promise<void> {
  await act(() => Promise.resolve(mockOpen.mock.lastCall?.[0].onValueChange({}, value)));
}

beforeEach(() => {
  mockOpen.mockClear();
  mockDismiss.mockClear();
});

test('confirms a date after one dialog', async () => {
  const props = createProps('date');
  render(<DatePickerDialog {...props} />);

  await confirmDialog(YESTERDAY);

  expect(props.onConfirm).toHaveBeenCalledWith(YESTERDAY);
});

test('opens the time dialog on the picked date', async () => {
  render(<DatePickerDialog {...createProps('datetime')} />);

  await confirmDialog(YESTERDAY);

  expect(mockOpen.mock.lastCall?.[0]).toMatchObject({ mode: 'time', value: YESTERDAY });
});

test('limits a later time today to maximumDate', async () => {
  const props = createProps('datetime');
  render(<DatePickerDialog {...props} />);

  await confirmDialog(NOW);
  await confirmDialog(new Date(2026, 5, 15, 23, 0));

  expect(props.onConfirm).toHaveBeenCalledWith(NOW);
});

test('cancels when the time dialog is dismissed', async () => {
  const props = createProps('datetime');
  render(<DatePickerDialog {...props} />);

  await confirmDialog(YESTERDAY);
  await act(() => Promise.resolve(mockOpen.mock.lastCall?.[0].onDismiss()));

  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

test('does not reopen the dialog when its props change', () => {
  const { rerender } = render(<DatePickerDialog {...createProps('date')} />);

  rerender(<DatePickerDialog {...createProps('date')} />);

  expect(mockOpen).toHaveBeenCalledTimes(1);
});

test('closes an open dialog when it is unmounted', () => {
  render(<DatePickerDialog {...createProps('date')} />).unmount();

  expect(mockDismiss).toHaveBeenCalledWith('date');
});
