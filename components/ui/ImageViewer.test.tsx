import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/test/renderScreen';

import { ImageViewer } from './ImageViewer';

test('opens at the chosen photo', async () => {
  await renderWithProviders(
    <ImageViewer urls={['/images/1', '/images/2']} index={1} onClose={jest.fn()} />,
  );

  expect(await screen.findByLabelText('Photo 2')).toBeOnTheScreen();
});
