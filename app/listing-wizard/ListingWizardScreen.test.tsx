import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildOwnedListing } from '@/dev/api-stand-in/listings';
import type { OwnedListing } from '@/services/api/generated';
import { apiStandIn } from '@/test/apiStandIn';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import type { WizardStep } from '@/utils/wizardSteps';

import { ListingWizardScreen } from './ListingWizardScreen';

const MISSING_TITLE = { field: 'title', message: 'Add a title.' };
const MISSING_PHOTO = { field: 'photoIds', message: 'Add at least 4 photos. You have 3 so far.' };

async function renderWizard(overrides: Partial<OwnedListing>, step?: WizardStep) {
  apiStandIn.state.listings.listings = [buildOwnedListing({ state: 'draft', ...overrides })];
  const params = { listingId: 'listing-1', step };
  const context = await renderScreen(ListingWizardScreen, { params });
  await screen.findByRole('button', { name: /^Back to/ });
  return context;
}

const listUpdates = () => apiStandIn.getRequests('PATCH /listings/:id').map(({ body }) => body);

test('choosing a boat creates a draft and asks for the details of a boat', async () => {
  await renderScreen(ListingWizardScreen);
  await userEvent.press(screen.getByRole('radio', { name: 'Boat' }));

  await pressButton('Next');

  expect(await screen.findByLabelText('Length in feet')).toBeOnTheScreen();
});

test('a draft saves typed text without a button press', async () => {
  await renderWizard({}, 'details');

  fireEvent.changeText(screen.getByLabelText('Title'), 'Family SUV');

  await waitFor(() => expect(listUpdates()).toMatchObject([{ title: 'Family SUV' }]));
});

test('Next shows what a step lacks and then offers to skip it', async () => {
  await renderWizard({ title: '', missingFields: [MISSING_TITLE] });

  await pressButton('Next');
  await screen.findByText('Add a title.');
  await pressButton('Skip for now');

  expect(await screen.findByText('Show it from every side')).toBeOnTheScreen();
});

describe('a failed save', () => {
  beforeEach(async () => {
    apiStandIn.fail('PATCH /listings/:id', 500);
    await renderWizard({}, 'details');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Family SUV');

    await pressButton('Next');
  });

  test('shows the reason', async () => {
    expect(await screen.findByText('Something went wrong.')).toBeOnTheScreen();
  });

  test('keeps the typed text', async () => {
    await screen.findByText('Something went wrong.');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Family SUV');
  });
});

test('making a photo the cover saves it first', async () => {
  await renderWizard({ photoIds: ['a', 'b', 'c', 'd'] }, 'photos');
  await pressButton('Photo 3');
  await pressButton('Make it the cover');

  await pressButton('Next');

  await screen.findByText('Where is the pick-up?');
  expect(listUpdates().at(-1)).toEqual({ photoIds: ['c', 'a', 'b', 'd'] });
});

test('a failed upload holds the step until its retry succeeds', async () => {
  const restoreUploads = apiStandIn.fail('POST /images', 500);
  await renderWizard({}, 'photos');
  await pressButton('Add photos');
  await screen.findByText('Upload failed');
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();

  restoreUploads();
  await pressButton('Retry Photo 5');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled());
});

test('the current location sets the pin', async () => {
  await renderWizard({ lat: null, lng: null }, 'location');
  await pressButton('Use my current location');
  await screen.findByLabelText('Map of the pick-up point');

  await pressButton('Next');

  await screen.findByText('Set your price and rules');
  expect(listUpdates().at(-1)).toMatchObject({ lat: 25.77, lng: -80.19 });
});

test('the price step shows the earning that the server calculates', async () => {
  apiStandIn.state.listings.earningEstimate = { ownerFeePercent: 15, ownerFee: 499, earning: 2826 };
  await renderWizard({ dailyPrice: 0 }, 'price');

  fireEvent.changeText(screen.getByLabelText('Daily price'), '33.25');

  expect(await screen.findByText('$28.26')).toBeOnTheScreen();
  expect(apiStandIn.getRequests('GET /earning-estimate')[0]?.query).toEqual({ dailyPrice: '3325' });
});

test('the summary links to the step of a missing field', async () => {
  await renderWizard({ missingFields: [MISSING_PHOTO] }, 'summary');

  await pressButton(/You have 3 so far/);

  expect(screen.getByText('Show it from every side')).toBeOnTheScreen();
});

test('an incomplete draft is not submitted', async () => {
  await renderWizard({ missingFields: [MISSING_PHOTO] }, 'summary');

  await pressButton('Submit for review');

  expect(screen.getByRole('alert')).toHaveTextContent(/Add at least 4 photos/);
  expect(apiStandIn.getRequests('POST /listings/:id/submit')).toEqual([]);
});

test('a change that needs a review waits for confirmation', async () => {
  await renderWizard({ state: 'live', reviewedFields: ['title'] }, 'details');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Family SUV');

  await pressButton('Save changes');

  expect(await screen.findByText('This change needs a review')).toBeOnTheScreen();
  expect(listUpdates()).toEqual([]);
});

test('a change that needs no review saves without a warning', async () => {
  await renderWizard({ state: 'live', reviewedFields: ['title'] }, 'details');
  fireEvent.changeText(screen.getByLabelText('Seats'), '4');

  await pressButton('Save changes');

  expect(await screen.findByText(/4 seats/)).toBeOnTheScreen();
});

describe('after a restart', () => {
  async function typeUnsavedTitle() {
    const restoreUpdates = apiStandIn.fail('PATCH /listings/:id', 500);
    const context = await renderWizard({});
    await pressButton(/^Details/);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Family SUV');
    return { ...context, restoreUpdates };
  }

  test('the wizard opens at the text that was not saved', async () => {
    const { remount } = await typeUnsavedTitle();

    await remount();

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Family SUV');
  });

  test('a draft saves the restored text without a button press', async () => {
    const { remount, restoreUpdates } = await typeUnsavedTitle();

    await remount();
    restoreUpdates();

    await waitFor(() => expect(apiStandIn.state.listings.listings[0]?.title).toBe('Family SUV'));
  });

  test('a photo that had not uploaded is added to the listing', async () => {
    const restoreUploads = apiStandIn.fail('POST /images', 500);
    const { remount } = await renderWizard({ photoIds: ['a'] }, 'photos');
    await pressButton('Add photos');
    await screen.findByText('Upload failed');
    restoreUploads();

    await remount();

    await waitFor(() => expect(listUpdates().at(-1)).toEqual({ photoIds: ['a', 'image-1'] }));
  });

  test('a photo that was saved is not added again', async () => {
    const { remount } = await renderWizard({ photoIds: ['a'] }, 'photos');
    await pressButton('Add photos');
    await screen.findByRole('button', { name: 'Photo 2' });
    await waitFor(() => expect(apiStandIn.getRequests('GET /me/listings/:id')).toHaveLength(2));

    await remount();

    expect(await screen.findAllByRole('button', { name: /^Photo \d$/ })).toHaveLength(2);
  });
});

test('the availability step links to the calendar of the draft', async () => {
  const { navigate } = await renderWizard({}, 'availability');

  await pressButton(/^Block dates/);

  expect(navigate).toHaveBeenCalledWith('OwnerCalendar', {
    listingId: 'listing-1',
    hidesSettings: true,
  });
});
