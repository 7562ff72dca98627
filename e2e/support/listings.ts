import path from 'node:path';

import type { ListingChanges, OwnedListing } from '@/services/api/generated';

import { approveListing } from './admin';
import { MIAMI } from './explore';
import type { TestUser } from './users';

const SEED_PHOTOS_DIRECTORY = path.join(__dirname, '../../server/dev/seed/photos');

const VEHICLE: ListingChanges = {
  kind: 'vehicle',
  title: 'Aldren Meridian sedan',
  make: 'Aldren',
  model: 'Meridian',
  transmission: 'auto',
};

const BOAT: ListingChanges = {
  kind: 'boat',
  title: 'Reef 24 centre console',
  make: 'Reef',
  model: '24 Open',
  lengthFt: 24,
  needsSkipper: false,
};

async function uploadListingPhotos(
  owner: TestUser,
  count: number,
  directory = 'silver-sedan',
): Promise<string[]> {
  const images = await Promise.all(
    Array.from({ length: count }, (_, index) => {
      const filePath = path.join(SEED_PHOTOS_DIRECTORY, directory, `${(index % 4) + 1}.jpg`);
      return owner.api.uploadImage('listing', filePath);
    }),
  );
  return images.map(({ id }) => id);
}

/** Creates a complete draft in Miami, at 50.00 a day with a deposit of 200.00. */
export async function createDraft(
  owner: TestUser,
  overrides: ListingChanges = {},
): Promise<OwnedListing> {
  const isBoat = overrides.kind === 'boat';
  const photoDirectory = isBoat ? 'aqua-centre-console' : 'silver-sedan';
  return owner.api.post<OwnedListing>('/listings', {
    ...(isBoat ? BOAT : VEHICLE),
    description: 'Clean, comfortable and well kept.',
    year: 2023,
    seats: 5,
    photoIds: overrides.photoIds ?? (await uploadListingPhotos(owner, 4, photoDirectory)),
    ...MIAMI,
    addressText: '100 Biscayne Boulevard, Miami',
    dailyPrice: 5000,
    depositAmount: 20000,
    rules: 'No smoking.',
    ...overrides,
  } satisfies ListingChanges);
}

export async function createSubmittedListing(
  owner: TestUser,
  overrides?: ListingChanges,
): Promise<OwnedListing> {
  const draft = await createDraft(owner, overrides);
  return owner.api.post<OwnedListing>(`/listings/${draft.id}/submit`);
}

export async function createLiveListing(
  owner: TestUser,
  overrides?: ListingChanges,
): Promise<OwnedListing> {
  const listing = await createSubmittedListing(owner, overrides);
  await approveListing(listing.id);
  return getOwnedListing(owner, listing.id);
}

export function getOwnedListing(owner: TestUser, listingId: string): Promise<OwnedListing> {
  return owner.api.get<OwnedListing>(`/me/listings/${listingId}`);
}
