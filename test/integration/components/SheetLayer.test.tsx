import { act, fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { SheetLayer } from '@/components/sheet/SheetLayer';

import { renderWithKit } from './renderWithKit';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderClosingSheet(onSave: () => void): void {
  renderWithKit(
    <SheetLayer sheetId="unregistered">
      <Button label="Save" onPress={onSave} />
    </SheetLayer>,
  );
}

test('a closing sheet ignores taps', () => {
  const onSave = jest.fn();
  renderClosingSheet(onSave);

  fireEvent.press(screen.getByLabelText('Save', INCLUDE_HIDDEN));

  expect(onSave).not.toHaveBeenCalled();
});

test('a sheet whose closing animation never ends is removed', () => {
  renderClosingSheet(jest.fn());

  act(() => jest.advanceTimersByTime(1000));

  expect(screen.queryByLabelText('Save', INCLUDE_HIDDEN)).toBeNull();
});
