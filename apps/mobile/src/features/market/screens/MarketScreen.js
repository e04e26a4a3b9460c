import Heart from 'lucide-react-native/icons/heart';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';

import { IconButton, MessageState, QueryList, Row, SearchInput, TabScreen } from '../../../components/ui';
import { CorrectedQueryNote, useListingSearch } from '../../listingSearch';
import { formatLocation } from '../../locations';
import { ActiveFilterChips } from '../components/ActiveFilterChips';
import { CategoryTiles } from '../components/CategoryTiles';
import { ProductFilterSheet } from '../components/ProductFilterSheet';
import { renderProductTile } from '../components/ProductTile';
import { useProductFeedQuery } from '../queries';

export function MarketScreen({ navigation }) {
  const { searchText, setSearchText, params, updateFilters, clear } = useListingSearch();
  const feedQuery = useProductFeedQuery(params);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

  const header = (
    <>
      <Row gap="md">
        <SearchInput
          label="Search the market"
          placeholder="Phones, furniture…"
          value={searchText}
          onChangeText={setSearchText}
          style={{ flex: 1 }}
        />
        <IconButton icon={SlidersHorizontal} label="Filters" isOutlined onPress={() => setIsFilterSheetOpen(true)} />
      </Row>
      <CategoryTiles value={params.category} onChange={(category) => updateFilters({ category })} />
      <ActiveFilterChips filters={params} onChange={updateFilters} />
      <CorrectedQueryNote query={feedQuery} />
    </>
  );

  return (
    <TabScreen
      title="Market"
      subtitle={params.state ? formatLocation(params) : 'All of Nigeria'}
      actions={<IconButton icon={Heart} label="Saved" isOutlined onPress={() => navigation.navigate('Saved')} />}
    >
      <QueryList
        query={feedQuery}
        layout="grid"
        renderItem={renderProductTile}
        header={header}
        onClearFilters={clear}
        emptyState={
          <MessageState
            icon={Store}
            tint="rose"
            title="Nothing for sale yet"
            message="Be the first. Selling is free."
            action={{ label: 'Sell an item', onPress: () => navigation.navigate('Sell') }}
          />
        }
      />
      <ProductFilterSheet
        isOpen={isFilterSheetOpen}
        filters={params}
        onChange={updateFilters}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </TabScreen>
  );
}
