import { screen } from '@testing-library/react-native';

import { buildReview } from '@/dev/api-stand-in/handovers';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { ListingReviewsScreen } from './ListingReviewsScreen';

test('labels each bar with its stars and review count', async () => {
  apiStandIn.state.handovers.reviews = [buildReview(), buildReview({ id: 'review-2', stars: 3 })];

  await renderScreen(ListingReviewsScreen, { params: { listingId: 'listing-1' } });

  expect(await screen.findByLabelText('3 stars: 1 review')).toBeOnTheScreen();
  expect(screen.getByLabelText('4 stars: 0 reviews')).toBeOnTheScreen();
});
