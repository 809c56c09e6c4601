import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { MoodPicker } from '@/components/MoodPicker';
import { ProgressBar } from '@/components/ProgressBar';
import { StackScreen } from '@/components/StackScreen';
import { SwipeRow } from '@/components/SwipeRow';
import { TabScreen } from '@/components/TabScreen';
import { Text } from '@/components/Text';

import { renderWithKit } from './renderWithKit';

function NameForm(): ReactElement {
  const { control, setError } = useForm({ defaultValues: { name: '' } });
  return (
    <StackScreen
      footer={
        <Button label="Save" onPress={() => setError('name', { message: 'Enter a name.' })} />
      }
    >
      <FormTextField control={control} name="name" label="Name" />
    </StackScreen>
  );
}

test('a form field shows its error', async () => {
  renderWithKit(<NameForm />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name.');
});

test('pressing the selected mood clears it', () => {
  const onChange = jest.fn();
  renderWithKit(<MoodPicker value={4} onChange={onChange} />);

  fireEvent.press(screen.getByRole('radio', { name: 'Happy', checked: true }));

  expect(onChange).toHaveBeenCalledWith(null);
});

test.each([
  [1.5, 100],
  [Number.NaN, 0],
])('a progress of %d is reported as %d percent', (progress, expectedPercentage) => {
  renderWithKit(<ProgressBar label="Goal" progress={progress} />);

  expect(screen.getByRole('progressbar', { name: 'Goal' })).toHaveAccessibilityValue({
    now: expectedPercentage,
  });
});

test('a tab screen shows its primary action once', () => {
  renderWithKit(
    <TabScreen title="Shelf" primaryAction={{ label: 'Add a book', onPress: jest.fn() }}>
      <Text>No books yet</Text>
    </TabScreen>,
  );

  expect(screen.getAllByRole('button', { name: 'Add a book' })).toHaveLength(1);
});

test('a row that has not been swiped exposes no Delete button', () => {
  renderWithKit(
    <SwipeRow itemName="The Gruffalo" onDelete={jest.fn()}>
      <Text>The Gruffalo</Text>
    </SwipeRow>,
  );

  expect(screen.queryByRole('button', { name: 'Delete The Gruffalo' })).toBeNull();
});
