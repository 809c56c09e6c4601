import { act, fireEvent, screen } from '@testing-library/react-native';
import { type ReactElement, useState } from 'react';
import { BackHandler } from 'react-native';

import { Button } from '@/components/Button';
import { MenuSheet } from '@/components/sheet/MenuSheet';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { AccentScope } from '@/theme/AccentScope';
import { ACCENTS } from '@/theme/colors';

import { renderWithKit } from './renderWithKit';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const backListeners = new Set<BackListener>();

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

/** Calls the listeners from newest to oldest until one handles the press, as Android does. */
function pressBack(): void {
  act(() => {
    [...backListeners]
      .reverse()
      .some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 }));
  });
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

function NoteScreen(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [note, setNote] = useState('');
  return (
    <>
      <Button label="Add note" onPress={() => setIsOpen(true)} />
      <Sheet
        title="New note"
        isOpen={isOpen}
        isDirty={note !== ''}
        onClose={() => setIsOpen(false)}
      >
        <TextField label="Note" value={note} onChangeText={setNote} />
        <Button label="Suggest" onPress={() => setIsMenuOpen(true)} />
        <MenuSheet
          title="Suggestions"
          isOpen={isMenuOpen}
          items={[{ label: 'Again!', onPress: () => setNote('Again!') }]}
          onClose={() => setIsMenuOpen(false)}
        />
      </Sheet>
    </>
  );
}

function openNoteSheet(note = ''): void {
  renderWithKit(<NoteScreen />);
  pressButton('Add note');
  fireEvent.changeText(screen.getByLabelText('Note'), note);
}

function queryHeading(name: string): unknown {
  return screen.queryByRole('heading', { name });
}

test('Close closes an unchanged sheet without asking', () => {
  openNoteSheet();

  pressButton('Close');

  expect(queryHeading('New note')).toBeNull();
  expect(queryHeading('Discard changes?')).toBeNull();
});

test('Keep editing returns to the typed text', () => {
  openNoteSheet('Asked twice');

  pressButton('Close');
  pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Asked twice');
});

test('Discard closes a sheet with typed text', () => {
  openNoteSheet('Asked twice');

  pressButton('Close');
  pressButton('Discard');

  expect(queryHeading('New note')).toBeNull();
});

test('Back asks before discarding typed text', () => {
  openNoteSheet('Asked twice');

  pressBack();

  expect(queryHeading('Discard changes?')).toBeOnTheScreen();
});

test('Back closes only the top sheet', () => {
  openNoteSheet();
  pressButton('Suggest');

  pressBack();

  expect(queryHeading('Suggestions')).toBeNull();
  expect(queryHeading('New note')).toBeOnTheScreen();
});

test('a closed sheet no longer handles Back', () => {
  openNoteSheet();

  pressBack();

  expect(backListeners.size).toBe(0);
});

test('a menu item runs its action and closes the menu', () => {
  openNoteSheet();
  pressButton('Suggest');

  pressButton('Again!');

  expect(queryHeading('Suggestions')).toBeNull();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Again!');
});

test('the screen beneath a sheet is hidden from screen readers', () => {
  openNoteSheet();

  expect(screen.queryByRole('button', { name: 'Add note' })).toBeNull();
});

test('a sheet keeps the accent of the scope that opened it', () => {
  renderWithKit(
    <AccentScope accentColor="teal">
      <Sheet title="Goal" onClose={jest.fn()}>
        <Text tone="accent">On track</Text>
      </Sheet>
    </AccentScope>,
  );

  expect(screen.getByText('On track')).toHaveStyle({ color: ACCENTS.teal.light.color });
});
