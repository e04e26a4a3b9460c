import Briefcase from 'lucide-react-native/icons/briefcase-business';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Store from 'lucide-react-native/icons/store';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import Wrench from 'lucide-react-native/icons/wrench';

import { ShortcutGrid } from '../../../components/ui';

const SHORTCUTS = [
  { routeName: 'Tasks', icon: CircleCheckBig, tint: 'green' },
  { routeName: 'Jobs', icon: Briefcase, tint: 'blue' },
  { routeName: 'Hire', icon: UserRoundSearch, tint: 'violet' },
  { routeName: 'Artisans', icon: Wrench, tint: 'orange' },
  { routeName: 'Market', icon: Store, tint: 'rose' },
  { routeName: 'Advertise', icon: Megaphone, tint: 'amber' },
];

export function Shortcuts() {
  return <ShortcutGrid items={SHORTCUTS} />;
}
