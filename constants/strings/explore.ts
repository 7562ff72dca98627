export const exploreStrings = {
  anywhere: 'Anywhere',
  anyDates: 'Any dates',
  changePlace: (place: string) => `Change place, now ${place}`,
  changeDates: 'Change dates',
  kindLabel: 'What to rent',
  kinds: { all: 'All', vehicle: 'Vehicles', boat: 'Boats' },
  showMap: 'Map',
  showList: 'List',
  offline: 'You’re offline. These are your last results.',

  bestRatedAnywhere: 'Best rated anywhere',
  matchesNear: (count: string, place: string) => `${count} available near ${place}`,
  otherCurrenciesHidden: (currency: string) =>
    `Listings priced in a currency other than ${currency} are hidden while you filter or sort by price.`,
  sortTitle: 'Sort by',
  sortButton: (order: string) => `Sort by: ${order}`,
  sorts: {
    nearest: 'Nearest',
    price_low: 'Lowest price',
    price_high: 'Highest price',
    rating: 'Best rated',
  },

  emptyTitle: 'Nothing matches yet',
  emptyWithFilters: {
    message: 'Fewer filters will show more cars and boats.',
    action: 'Clear filters',
  },
  emptyWithDates: {
    message: 'Nothing is free on those dates. Others may be open.',
    action: 'Try other dates',
  },
  emptyPlace: {
    message: 'Owners haven’t listed anything like this near here.',
    action: 'Try another place',
  },

  mapLabel: 'Map of listings',
  mapFailed: 'We couldn’t load the listings in this area.',
  pinLabel: (kind: string, price: string) => `${kind}, ${price} a day`,
  clusterLabel: (count: string) => `${count} listings`,
};

export const filterStrings = {
  title: 'Filters',
  button: (activeCount: number) => (activeCount > 0 ? `Filters, ${activeCount} on` : 'Filters'),
  any: 'Any',
  price: 'Price per day',
  priceNeedsPlace: 'Choose a place with listings to filter by price.',
  seats: 'Seats',
  transmission: 'Transmission',
  length: 'Boat length',
  instantBook: 'Instant book',
  instantBookDescription: 'Book without waiting for the owner',
  clearAll: 'Clear all',
  apply: 'Show results',
  applyWithCount: (count: string) => (count === '1' ? 'Show 1 result' : `Show ${count} results`),
};

export const placeStrings = {
  title: 'Where to?',
  field: 'Town or address',
  placeholder: 'Start typing a name',
  currentLocation: 'Use my current location',
  currentLocationLabel: 'Near you',
  locating: 'Finding you…',
  locationDeniedTitle: 'Location is off for Roadstead',
  locationDenied: 'Type a town or an address instead, or allow location in Settings.',
  locationFailed: 'We couldn’t find where you are. Type a town or an address instead.',
  anywhereDescription: 'The best rated cars and boats',
  noMatches: (query: string) =>
    `No place matches “${query}”. Check the spelling, or try the nearest town.`,
  credit: 'Place data: GeoNames, CC BY 4.0',
};

export const dateStrings = {
  title: 'Choose dates',
  noDates: 'No dates yet',
  chooseStart: 'Tap your pick-up day',
  chooseEnd: 'Now tap your return day',
  chooseEndWithMinimum: (length: string) => `Tap a return day, ${length} minimum`,
  pickUp: (time: string, town: string) => `Pick-up ${time}, ${town} time`,
  matches: (count: string) => `${count} available`,
  checking: 'Checking availability…',
};

export const savedStrings = {
  title: 'Saved listings',
  segments: { listings: 'Listings', alerts: 'Date alerts' },
  save: (title: string) => `Save ${title}`,
  unsave: (title: string) => `Remove ${title} from saved`,
  emptyTitle: 'Nothing saved yet',
  emptyMessage: 'Tap the heart on any car or boat you like, and it will wait for you here.',
  noAlertsTitle: 'No date alerts',
  noAlertsMessage: 'When your dates are taken, a listing can tell you if they free up.',
  removeAlert: (title: string) => `Remove the alert for ${title}`,
  explore: 'Explore',
};
