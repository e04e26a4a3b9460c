import Baby from 'lucide-react-native/icons/baby';
import Building from 'lucide-react-native/icons/building-2';
import Car from 'lucide-react-native/icons/car';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Hammer from 'lucide-react-native/icons/hammer';
import Laptop from 'lucide-react-native/icons/laptop';
import Package from 'lucide-react-native/icons/package';
import Shirt from 'lucide-react-native/icons/shirt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sofa from 'lucide-react-native/icons/sofa';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tv from 'lucide-react-native/icons/tv';
import Wheat from 'lucide-react-native/icons/wheat';
import Zap from 'lucide-react-native/icons/zap';

import { useReferenceData } from '../../api';

export const CONDITION_LABELS = { new: 'New', used: 'Used' };
export const ORDER_LABELS = { newest: 'Newest', lowest_price: 'Lowest price', highest_price: 'Highest price' };

const DEFAULT_CATEGORY_STYLE = { icon: Package, tint: 'neutral' };
const CATEGORY_STYLES = {
  phones: { icon: Smartphone, tint: 'blue' },
  computers: { icon: Laptop, tint: 'violet' },
  home: { icon: Sofa, tint: 'orange' },
  fashion: { icon: Shirt, tint: 'rose' },
  electronics: { icon: Tv, tint: 'blue' },
  power: { icon: Zap, tint: 'amber' },
  vehicles: { icon: Car, tint: 'green' },
  beauty: { icon: Sparkles, tint: 'rose' },
  children: { icon: Baby, tint: 'violet' },
  sport: { icon: Dumbbell, tint: 'orange' },
  food: { icon: Wheat, tint: 'green' },
  equipment: { icon: Hammer, tint: 'amber' },
  property: { icon: Building, tint: 'blue' },
};

export function buildOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

/** The server's categories as `{ value, label, icon, tint }`. */
export function useCategoryOptions() {
  const { categories } = useReferenceData().marketplace;
  return categories.map((category) => ({
    ...category,
    ...(CATEGORY_STYLES[category.value] ?? DEFAULT_CATEGORY_STYLE),
  }));
}
