import { screen } from '@testing-library/react-native';

import { buildProgress } from '@/dev/api-stand-in/earnings';
import { apiStandIn } from '@/test/apiStandIn';
import { renderWithProviders } from '@/test/renderScreen';

import { SuperOwnerProgressCard } from './SuperOwnerProgressCard';

const LOW_RATING = { value: 4.799, threshold: 4.8, isMet: false };

test.each([
  ['2 more trips to super owner', {}],
  ['Become a super owner', { rating: LOW_RATING }],
  ['Your super owner badge is on its way', { qualifies: true }],
  ['You’re a super owner', { qualifies: true, superOwner: true }],
  ['Your super owner badge is at risk', { superOwner: true }],
])('has the heading "%s"', async (name, overrides) => {
  apiStandIn.state.earnings.progress = buildProgress(overrides);

  await renderWithProviders(<SuperOwnerProgressCard />);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test('does not round a rating up to its threshold', async () => {
  apiStandIn.state.earnings.progress = buildProgress({ rating: LOW_RATING });

  await renderWithProviders(<SuperOwnerProgressCard />);

  const name = 'Rating of 4.8 or more: 4.79, not met yet';
  expect(await screen.findByRole('progressbar', { name })).toBeOnTheScreen();
});
