import Heart from 'lucide-react-native/icons/heart';

import { MessageState, QueryList, Screen } from '../../../components/ui';
import { openTab } from '../../../utils/openTab';
import { renderProductTile } from '../components/ProductTile';
import { useSavedProductsQuery } from '../queries';

export function SavedScreen({ navigation }) {
  return (
    <Screen title="Saved">
      <QueryList
        query={useSavedProductsQuery()}
        layout="grid"
        renderItem={renderProductTile}
        emptyState={
          <MessageState
            icon={Heart}
            tint="rose"
            title="Nothing saved yet"
            message="Tap the heart on an item to keep it here."
            action={{ label: 'Browse the market', onPress: () => openTab(navigation, 'Market') }}
          />
        }
      />
    </Screen>
  );
}
