import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { Cover } from '@/components/cover/Cover';

import { renderWithKit } from './renderWithKit';

// A cover is decorative, so it has no role and is hidden from default queries.
const INCLUDE_HIDDEN = { includeHiddenElements: true };

function renderFailedImage(): void {
  renderWithKit(<Cover title="The Gruffalo" size={160} imageUri="file:///missing.jpg" />);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
}

test('a small cover shows the initial of its title', () => {
  renderWithKit(<Cover title="The Gruffalo" size={56} />);

  expect(screen.getByText('G', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

test('a failed image falls back to generated art with the title', () => {
  renderFailedImage();

  expect(screen.getByText('The Gruffalo', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

test('a recycled cover shows the next image after a failure', () => {
  renderFailedImage();

  screen.rerender(<Cover title="Owl Babies" size={160} imageUri="file:///owl.jpg" />);

  expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
    source: { uri: 'file:///owl.jpg' },
  });
});
