import { screen } from '@testing-library/react-native';

import { buildErrorResponse, buildPage, renderScreen } from '../../../test';
import { apiClient, usePagedQuery } from '../../api';
import { QueryList, Text } from '.';

function renderList({ response, onClearFilters, isOffline }) {
  function ListScreen() {
    const query = usePagedQuery({ queryKey: ['rows'], fetchPage: () => apiClient.get('/blocks') });
    return (
      <QueryList
        query={query}
        renderItem={(item) => <Text>{item.name}</Text>}
        emptyState={<Text>Nothing yet</Text>}
        onClearFilters={onClearFilters}
      />
    );
  }
  return renderScreen('List', { component: ListScreen, api: { 'GET /blocks': response }, isOffline });
}

const PAGE = buildPage([{ id: '1', name: 'Musa' }]);

test('shows a skeleton until the first page arrives', () => {
  renderList({ response: () => new Promise(() => {}) });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('shows the empty state for an empty page', async () => {
  renderList({ response: buildPage([]) });

  expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
});

test('offers to clear active filters when nothing matches', async () => {
  const onClearFilters = jest.fn();
  const { user } = renderList({ response: buildPage([]), onClearFilters });

  await user.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(onClearFilters).toHaveBeenCalled();
});

test('loads the rows on Retry after an error', async () => {
  const response = jest.fn().mockReturnValueOnce(buildErrorResponse(500, 'internal_server_error'));
  const { user } = renderList({ response: response.mockReturnValue(PAGE) });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Musa')).toBeOnTheScreen();
});

test('keeps its rows under a banner when the phone goes offline', async () => {
  const { setOffline } = renderList({ response: PAGE });
  await screen.findByText('Musa');

  setOffline();

  expect(screen.getByText(/You’re offline. Last updated at/)).toBeOnTheScreen();
  expect(screen.getByText('Musa')).toBeOnTheScreen();
});

test('says that it is offline when it has no cached page', async () => {
  renderList({ response: PAGE, isOffline: true });

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});
