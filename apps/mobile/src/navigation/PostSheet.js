import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Store from 'lucide-react-native/icons/store';
import Wrench from 'lucide-react-native/icons/wrench';

import { ActionSheet } from '../components/ui';
import { useMembershipGate } from '../features/membership';

export function PostSheet({ isOpen, onClose }) {
  const navigation = useNavigation();
  const requireMembership = useMembershipGate();
  const actions = [
    {
      title: 'Sell an item',
      subtitle: 'Free. Buyers contact you directly',
      icon: Store,
      tint: 'rose',
      onPress: () => navigation.navigate('Sell'),
    },
    {
      title: 'Post a job or gig',
      subtitle: 'Get applications with CVs',
      icon: Briefcase,
      tint: 'blue',
      onPress: () => requireMembership(() => navigation.navigate('PostJob')),
    },
    {
      title: 'Advertise',
      subtitle: 'Grow your page with real people',
      icon: Megaphone,
      tint: 'amber',
      onPress: () => navigation.navigate('Advertise'),
    },
    {
      title: 'List my skills or business',
      subtitle: 'Be found in Hire and Artisans',
      icon: Wrench,
      tint: 'orange',
      onPress: () => navigation.navigate('MyListings'),
    },
  ];
  return <ActionSheet isOpen={isOpen} onClose={onClose} title="What would you like to post?" actions={actions} />;
}
