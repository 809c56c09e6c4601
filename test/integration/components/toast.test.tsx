import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { type ToastOptions, useToast } from '@/components/toast/useToast';

import { renderWithKit } from './renderWithKit';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function ToastButton({ options }: { options: ToastOptions }): ReactElement {
  const { showToast } = useToast();
  return <Button label="Show" onPress={() => showToast(options)} />;
}

function renderToast(options: ToastOptions): void {
  renderWithKit(<ToastButton options={options} />);
  fireEvent.press(screen.getByRole('button', { name: 'Show' }));
}

function getPositionStyle(element) {
  const style = StyleSheet.flatten(element.props.style);
  return style?.position === 'absolute' ? style : getPositionStyle(element.parent);
}

function advanceTime(milliseconds: number): void {
  act(() => jest.advanceTimersByTime(milliseconds));
}

test('a toast is announced to screen readers', () => {
  renderToast({ message: 'That makes 48 times' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('That makes 48 times');
});

test('a toast without actions hides after 4 seconds', () => {
  renderToast({ message: 'Saved' });

  advanceTime(4000);

  expect(screen.queryByRole('status')).toBeNull();
});

test('a toast with an action stays for longer', () => {
  renderToast({ message: 'Deleted', actions: [{ label: 'Undo', onPress: jest.fn() }] });

  advanceTime(7000);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('a second toast replaces the first and restarts the timeout', () => {
  renderToast({ message: 'Saved' });
  advanceTime(3000);

  fireEvent.press(screen.getByRole('button', { name: 'Show' }));
  advanceTime(3000);

  expect(screen.getAllByRole('status')).toHaveLength(1);
});

test('an action runs and hides the toast', () => {
  const onUndo = jest.fn();
  renderToast({ message: 'Deleted', actions: [{ label: 'Undo', onPress: onUndo }] });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('status')).toBeNull();
});

test('a chip runs and leaves the toast open', () => {
  const onPress = jest.fn();
  const items = [{ key: 'ren', label: 'Ren', isSelected: false, onPress }];
  renderToast({ message: 'Logged', chips: { label: 'Also listening', items } });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Ren' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('status')).toHaveTextContent('Logged');
});

test.each([
  [300, 'bottom'],
  [760, 'top'],
])('after a touch at y = %i, a toast appears at the %s', (pageY, expectedEdge) => {
  renderWithKit(<ToastButton options={{ message: 'Logged' }} />);
  const button = screen.getByRole('button', { name: 'Show' });

  fireEvent(button, 'touchStart', { nativeEvent: { pageY } });
  fireEvent.press(button);

  expect(getPositionStyle(screen.getByRole('status'))).toHaveProperty(expectedEdge);
});
