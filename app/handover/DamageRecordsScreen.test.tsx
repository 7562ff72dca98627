import { screen, userEvent } from '@testing-library/react-native';

import { buildDamageRecord } from '@/dev/api-stand-in/handovers';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { DamageRecordsScreen } from './DamageRecordsScreen';

test('removes a record from the list once it is repaired', async () => {
  apiStandIn.state.handovers.damageRecords = [buildDamageRecord()];
  await renderScreen(DamageRecordsScreen, { params: { listingId: 'listing-1' } });

  await userEvent.press(await screen.findByRole('button', { name: 'Mark repaired' }));

  expect(await screen.findByText('No damage on record')).toBeOnTheScreen();
});
