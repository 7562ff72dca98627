import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/test/renderScreen';

import { LegalScreen } from './LegalScreen';

test.each([
  ['terms', 'Cancelling'],
  ['privacy', 'What we collect'],
])('shows the sections of the %s document', async (document, heading) => {
  await renderScreen(LegalScreen, { user: null, params: { document } });

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});
