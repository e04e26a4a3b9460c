import { fireEvent, screen } from '@testing-library/react-native';
import { memo } from 'react';
import { ScrollView } from 'react-native';

import { buildPage, renderScreen } from '../../../test';
import { usePagedQuery } from '../../api';
import { QueryList, Text } from '.';

const ROW_HEIGHT = 100;
const ROWS = Array.from({ length: 1000 }, (_, index) => ({ id: `row-${index}` }));

// The measurements of FlashList's own jestSetup, whose other mock breaks rendering.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

const recordRender = jest.fn();

const ListItem = memo(function ListItem({ item }) {
  recordRender(item.id);
  return <Text>{item.id}</Text>;
});

function ListScreen() {
  const query = usePagedQuery({ queryKey: ['rows'], fetchPage: async () => buildPage(ROWS) });
  return <QueryList query={query} renderItem={(item) => <ListItem item={item} />} />;
}

async function scrollToRow(index) {
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: {
      contentOffset: { x: 0, y: index * ROW_HEIGHT },
      contentSize: { width: 400, height: ROWS.length * ROW_HEIGHT },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await screen.findByText(`row-${index + 8}`);
}

test('scrolling a list of 1,000 rows does not render the rows that stay on screen', async () => {
  renderScreen('List', { component: ListScreen });
  await screen.findByText('row-0');
  await scrollToRow(500);
  recordRender.mockClear();

  await scrollToRow(505);

  ['row-505', 'row-506', 'row-507', 'row-508'].forEach((id) => expect(recordRender).not.toHaveBeenCalledWith(id));
});
