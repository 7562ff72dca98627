import type { UnknownAction } from '@reduxjs/toolkit';

import { filtersChanged, placeChanged, recentPlaceAdded, searchSlice } from './searchSlice';

function buildPlace(name: string, currency = 'USD') {
  return { name, label: name, lat: 0, lng: 0, currency };
}

function reduceActions(...actions: UnknownAction[]) {
  return actions.reduce(searchSlice.reducer, searchSlice.getInitialState());
}

const searchInMiami = [
  placeChanged(buildPlace('Miami')),
  filtersChanged({ maxPrice: 8000, minSeats: 4 }),
];

test('a place with another currency clears the price range only', () => {
  const state = reduceActions(...searchInMiami, placeChanged(buildPlace('Split', 'EUR')));

  expect(state.filters).toEqual({ minSeats: 4 });
});

test('a place with the same currency keeps the price range', () => {
  const state = reduceActions(...searchInMiami, placeChanged(buildPlace('Tampa')));

  expect(state.filters).toEqual({ maxPrice: 8000, minSeats: 4 });
});

test('recent places are the last four distinct ones, newest first', () => {
  const names = ['Miami', 'Tampa', 'Naples', 'Austin', 'Tampa', 'Boston'];

  const state = reduceActions(...names.map((name) => recentPlaceAdded(buildPlace(name))));

  expect(state.recentPlaces.map(({ name }) => name)).toEqual([
    'Boston',
    'Tampa',
    'Austin',
    'Naples',
  ]);
});
