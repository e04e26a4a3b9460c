import { EditProductScreen } from './screens/EditProductScreen';
import { MyProductsScreen } from './screens/MyProductsScreen';
import { ProductDetailScreen } from './screens/ProductDetailScreen';
import { SavedScreen } from './screens/SavedScreen';
import { SellScreen } from './screens/SellScreen';

export { renderProductTile } from './components/ProductTile';
export { useProductFeedQuery } from './queries';
export { MarketScreen } from './screens/MarketScreen';

export const marketScreens = [
  { name: 'ProductDetail', component: ProductDetailScreen, path: 'products/:productId' },
  { name: 'Sell', component: SellScreen, path: 'sell' },
  { name: 'EditProduct', component: EditProductScreen },
  { name: 'MyProducts', component: MyProductsScreen, path: 'my-products' },
  { name: 'Saved', component: SavedScreen, path: 'saved' },
];
