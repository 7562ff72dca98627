import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/test/renderScreen';

import { LicencesScreen } from './LicencesScreen';

test('puts an added boating licence in review', async () => {
  await renderScreen(LicencesScreen);

  await userEvent.press(screen.getByRole('button', { name: 'Add boating licence' }));

  expect(await screen.findByText('In review')).toBeOnTheScreen();
});

test('gives the reason for a rejection', async () => {
  const user = {
    licenceStatus: 'rejected',
    licenceRejectionReason: 'The photo is blurred.',
  } as const;
  await renderScreen(LicencesScreen, { user });

  expect(screen.getByText('The photo is blurred.')).toBeOnTheScreen();
});

test('removes the boating licence after a confirmation', async () => {
  await renderScreen(LicencesScreen, {
    user: { boatLicenceUrl: '/images/boat', boatLicenceStatus: 'approved' },
  });
  await userEvent.press(screen.getByRole('button', { name: 'Remove licence' }));

  await userEvent.press(screen.getAllByRole('button', { name: 'Remove licence' }).at(-1)!);

  expect(await screen.findByText('Not added')).toBeOnTheScreen();
});
