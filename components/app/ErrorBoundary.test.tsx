import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithProviders } from '@/test/renderScreen';

import { ErrorBoundary } from './ErrorBoundary';

test('renders its children again after Try again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Content = jest.fn().mockImplementation(() => {
    throw new Error('render failed');
  });
  await renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
