import PackageOpen from 'lucide-react-native/icons/package-open';
import Plus from 'lucide-react-native/icons/plus';

import { IconButton, MessageState, QueryList, Screen } from '../../../components/ui';
import { OwnProductRow } from '../components/OwnProductRow';
import { useOwnProductsQuery } from '../queries';

function renderOwnProduct(product) {
  return <OwnProductRow product={product} />;
}

export function MyProductsScreen({ navigation }) {
  const productsQuery = useOwnProductsQuery();
  const openSellScreen = () => navigation.navigate('Sell');
  return (
    <Screen
      title="My products"
      actions={
        productsQuery.items.length > 0 && <IconButton icon={Plus} label="Sell an item" onPress={openSellScreen} />
      }
    >
      <QueryList
        query={productsQuery}
        renderItem={renderOwnProduct}
        emptyState={
          <MessageState
            icon={PackageOpen}
            tint="rose"
            title="Nothing listed yet"
            message="Add a few photos and a price. Selling is free."
            action={{ label: 'List your first product', onPress: openSellScreen }}
          />
        }
      />
    </Screen>
  );
}
