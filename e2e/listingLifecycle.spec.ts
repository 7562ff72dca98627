import { signInToBackOffice } from './support/admin';
import { AS_OWNER } from './support/app';
import { fillCard } from './support/bookings';
import { pressButton } from './support/buttons';
import { chooseDates, getResultCard, searchPlace } from './support/explore';
import { expect, test } from './support/fixtures';
import { createDraft } from './support/listings';

// No other test lists here, so the search finds this listing first.
const PORTO = { lat: 41.1496, lng: -8.611 };
const REJECTION_REASON = 'Please say what the price includes.';

test('a listing is rejected, corrected, approved, found and booked', async ({
  context,
  createUser,
  openApp,
  openSecondApp,
  getServerDate,
}) => {
  test.slow();
  const owner = await createUser({ isOwner: true });
  const title = `Coastal sedan ${owner.id.slice(0, 4)}`;
  const { id } = await createDraft(owner, { title, ...PORTO });
  const ownerPage = await openApp(owner, '/my-listings', AS_OWNER);
  const backOffice = await context.newPage();

  await test.step('the owner submits the draft', async () => {
    await pressButton(ownerPage, /Step 7 of 7/);
    await pressButton(ownerPage, 'Submit for review');
    await expect(ownerPage.getByRole('radio', { name: 'In review 1' })).toBeVisible();
  });

  await test.step('an administrator rejects it', async () => {
    await signInToBackOffice(backOffice, `/listings/${id}`);
    await backOffice.getByLabel('Reason').fill(REJECTION_REASON);
    await pressButton(backOffice, 'Reject listing');
    await expect(ownerPage.getByText(REJECTION_REASON)).toBeVisible();
  });

  await test.step('the owner corrects and resubmits it', async () => {
    await pressButton(ownerPage, /^Edit and resubmit/);
    await pressButton(ownerPage, /^Details/);
    await ownerPage.getByLabel('Description').fill('Tolls and a child seat are included.');
    await pressButton(ownerPage, 'Done');
    await pressButton(ownerPage, 'Submit for review');
    await expect(ownerPage.getByRole('radio', { name: 'In review 1' })).toBeVisible();
  });

  await test.step('an administrator approves it', async () => {
    await signInToBackOffice(backOffice, `/listings/${id}`);
    await expect(backOffice.getByText('Tolls and a child seat are included.')).toBeVisible();
    await pressButton(backOffice, 'Approve listing');
    await expect(ownerPage.getByRole('radio', { name: 'Live 1' })).toBeVisible();
  });

  await test.step('a renter finds it in Explore and books it', async () => {
    const renterPage = await openSecondApp(await createUser(), '/explore');
    await searchPlace(renterPage, 'Porto', 'Portugal');
    await renterPage.getByRole('button', { name: 'Change dates' }).click();
    await chooseDates(renterPage, await getServerDate(10), await getServerDate(13));
    await getResultCard(renterPage, title).click();
    await pressButton(renterPage, 'Request to book');
    await fillCard(renterPage);
    await pressButton(renterPage, 'Request to book · €165.00');
    await expect(renterPage.getByText(/Waiting for Alex/).last()).toBeVisible();
  });
});
