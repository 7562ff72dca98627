import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/test/renderScreen';

import { PagedList } from './PagedList';
import { Text } from './Text';

const ONE_PAGE = { pages: [{ items: [{ id: 'First' }] }] };

async function renderList(queryState: object, isOffline = false) {
  const query = {
    isFetching: false,
    hasNextPage: false,
    isFetchingNextPage: false,
    isFetchNextPageError: false,
    refetch: jest.fn(),
    fetchNextPage: jest.fn(),
    ...queryState,
  };
  await renderWithProviders(
    <PagedList
      query={query}
      renderItem={({ id }) => <Text>{id}</Text>}
      empty={<Text>Empty</Text>}
    />,
    { isOffline },
  );
  return query;
}

test('a skeleton shows until the first page arrives', async () => {
  await renderList({ isFetching: true });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('cached rows stay when a refresh fails', async () => {
  await renderList({ currentData: ONE_PAGE, error: new Error('Refresh failed') });

  expect(screen.getByText('First')).toBeOnTheScreen();
});

test('a failure without a connection says that the user is offline', async () => {
  await renderList({ error: new Error('Network Error') }, true);

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const query = await renderList({ currentData: ONE_PAGE, hasNextPage: true });

  fireEvent(screen.getByText('First'), 'endReached');

  expect(query.fetchNextPage).toHaveBeenCalled();
});

test('a failed page loads again only on Retry', async () => {
  const query = await renderList({
    currentData: ONE_PAGE,
    hasNextPage: true,
    isFetchNextPageError: true,
  });
  fireEvent(screen.getByText('First'), 'endReached');

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});
