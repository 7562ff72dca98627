import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildBooking } from '@/dev/api-stand-in/bookings';
import {
  buildCheckedInHandovers,
  buildDamageRecord,
  buildHandovers,
} from '@/dev/api-stand-in/handovers';
import { apiStandIn } from '@/test/apiStandIn';
import { createTestDevice } from '@/test/createTestDevice';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { HandoverScreen } from './HandoverScreen';

const CHECK_IN = { params: { bookingId: 'booking-1', stage: 'checkin' } };
const CHECK_OUT = { params: { bookingId: 'booking-1', stage: 'checkout' } };

beforeEach(() => {
  apiStandIn.state.bookings.booking = buildBooking({ allowedActions: ['check_in', 'check_out'] });
});

async function takePhotos(count: number) {
  await pressButton('Open camera');
  for (let index = 0; index < count; index += 1) await pressButton('Take photo');
  await pressButton('Done');
}

async function waitForBody(route: `POST /${string}`) {
  await waitFor(() => expect(apiStandIn.getRequests(route)).toHaveLength(1));
  return apiStandIn.getRequests(route)[0]?.body;
}

test('sends each photo with its angle, and the readings', async () => {
  await renderScreen(HandoverScreen, CHECK_IN);
  await takePhotos(4);
  await fireEventAsync.press(screen.getByRole('tab', { name: '¾' }));
  await fireEventAsync.press(screen.getByRole('tab', { name: 'km' }));
  await fireEventAsync.changeText(screen.getByLabelText('Odometer'), '48,210');

  await pressButton('Confirm check-in');

  expect(await waitForBody('POST /bookings/:id/check-in')).toEqual({
    imageIds: ['image-1', 'image-2', 'image-3', 'image-4'],
    angles: ['front', 'left', 'rear', 'right'],
    damages: [],
    fuelPercent: 75,
    meterReading: 48210,
    meterUnit: 'km',
  });
});

test('asks for at least 4 photos', async () => {
  await renderScreen(HandoverScreen, CHECK_IN);
  await takePhotos(3);

  await pressButton('Confirm check-in');

  expect(await screen.findByText('Take at least 4 photos. You have 3 so far.')).toBeOnTheScreen();
});

test('replaces a photo that is retaken', async () => {
  await renderScreen(HandoverScreen, CHECK_IN);
  await takePhotos(4);

  await pressButton('Front photo');
  await pressButton('Take photo');
  await pressButton('Done');
  await pressButton('Confirm check-in');

  expect(await waitForBody('POST /bookings/:id/check-in')).toMatchObject({
    angles: ['left', 'rear', 'right', 'front'],
  });
});

describe('a failed upload', () => {
  beforeEach(async () => {
    apiStandIn.fail('POST /images', 503);
    await renderScreen(HandoverScreen, CHECK_IN);
    await takePhotos(1);

    await pressButton('Confirm check-in');
  });

  test('blocks the confirmation', async () => {
    expect(await screen.findByText(/A photo didn’t upload/)).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    await screen.findByText(/A photo didn’t upload/);

    expect(screen.getByRole('button', { name: 'Retry Front photo' })).toBeOnTheScreen();
  });
});

test('explains a refused camera permission and offers Settings', async () => {
  const camera = { ...createTestDevice().camera, requestPermission: async () => false };
  await renderScreen(HandoverScreen, { ...CHECK_IN, device: { camera } });

  await pressButton('Open camera');

  expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
});

test('shows known damage at check-in', async () => {
  apiStandIn.state.handovers.handovers = buildHandovers({ damageRecords: [buildDamageRecord()] });

  await renderScreen(HandoverScreen, CHECK_IN);

  expect(await screen.findByText('Scuff on the bumper')).toBeOnTheScreen();
});

test('overlays a check-in photo only at its own angle', async () => {
  apiStandIn.state.handovers.handovers = buildCheckedInHandovers();
  await renderScreen(HandoverScreen, CHECK_OUT);

  await pressButton('Open camera');
  expect(await screen.findByLabelText('Check-in photo')).toBeOnTheScreen();

  await pressButton('Skip');
  expect(screen.queryByLabelText('Check-in photo')).toBeNull();
});

test('adds damage to a handover that is already on record', async () => {
  apiStandIn.state.handovers.handovers = buildCheckedInHandovers({ openStage: 'checkin' });
  await renderScreen(HandoverScreen, CHECK_IN);
  await pressButton('Note damage');
  await pressButton('Take photo');
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Rear' }));
  await fireEventAsync.changeText(screen.getByLabelText('What is it?'), ' Dent ');

  await pressButton('Add to the record');

  expect(await waitForBody('POST /bookings/:id/handovers/:stage/photos')).toMatchObject({
    damages: [{ imageId: 'image-1', angle: 'rear', note: 'Dent' }],
  });
});

test('says so when the handover is not open', async () => {
  apiStandIn.state.bookings.booking = buildBooking({ allowedActions: [] });

  await renderScreen(HandoverScreen, CHECK_IN);

  expect(await screen.findByText('Check-in isn’t open')).toBeOnTheScreen();
});

describe('after a restart', () => {
  test('sends the photos that had not uploaded, with their angles', async () => {
    const restoreUploads = apiStandIn.fail('POST /images', 500);
    const { remount } = await renderScreen(HandoverScreen, CHECK_IN);
    await takePhotos(4);
    await screen.findByRole('button', { name: 'Retry Right side photo' });
    restoreUploads();

    await remount();
    await pressButton('Confirm check-in');

    expect(await waitForBody('POST /bookings/:id/check-in')).toMatchObject({
      imageIds: ['image-1', 'image-2', 'image-3', 'image-4'],
      angles: ['front', 'left', 'rear', 'right'],
    });
  });

  test('shows the noted damage', async () => {
    const { remount } = await renderScreen(HandoverScreen, CHECK_IN);
    await pressButton('Note damage');
    await pressButton('Take photo');
    await fireEventAsync.changeText(await screen.findByLabelText('What is it?'), 'Dent');

    await remount();

    expect(await screen.findByLabelText('What is it?')).toHaveDisplayValue('Dent');
  });
});

test('keeps no draft of a confirmed handover', async () => {
  const { store, navigate } = await renderScreen(HandoverScreen, CHECK_IN);
  await takePhotos(4);
  await fireEventAsync.changeText(screen.getByLabelText('Odometer'), '48210');

  await pressButton('Confirm check-in');
  await waitFor(() => expect(navigate).toHaveBeenCalled());

  expect(store.getState().formDrafts).toEqual({});
});
