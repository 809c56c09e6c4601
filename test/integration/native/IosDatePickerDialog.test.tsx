import { act, render, screen, userEvent } from '@testing-library/react-native';

import { DatePickerDialog } from '@/native/DatePickerDialog.ios';
import type { DatePickerProps } from '@/services/DatePicker';
import { ThemeProvider } from '@/theme/ThemeProvider';

interface WheelsProps {
  onValueChange: (event: unknown, value: Date) => void;
}

const mockRenderWheels = jest.fn<undefined, [WheelsProps]>();

jest.mock('@react-native-community/datetimepicker', () => (props: WheelsProps) => {
  mockRenderWheels(props);
  return null;
});

const TODAY = new Date(2026, 5, 15);
const BIRTHDAY = new Date(2022, 0, 10);

function renderDialog(initialValue: Date): DatePickerProps {
  const props: DatePickerProps = {
    title: 'Birthday',
    mode: 'date',
    initialValue,
    maximumDate: TODAY,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(
    <ThemeProvider scheme="light" accentColor="violet">
      <DatePickerDialog {...props} />
    </ThemeProvider>,
  );
  return props;
}

function pickValue(value: Date): void {
  act(() => mockRenderWheels.mock.lastCall?.[0].onValueChange({}, value));
}

test('confirms the picked value with Done', async () => {
  const { onConfirm } = renderDialog(TODAY);

  pickValue(BIRTHDAY);
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(BIRTHDAY);
});

test('discards the picked value with Cancel', async () => {
  const { onConfirm, onCancel } = renderDialog(TODAY);

  pickValue(BIRTHDAY);
  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('limits an untouched initial value to maximumDate', async () => {
  const { onConfirm } = renderDialog(new Date(2026, 5, 16));

  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(TODAY);
});
