import UserSearch from 'lucide-react-native/icons/user-round-search';
import Wrench from 'lucide-react-native/icons/wrench';

/** What differs between the two directories. `tradeListName` names a list in the reference data. */
export const PROFILE_KINDS = {
  professional: {
    label: 'Professional',
    directoryTitle: 'Hire',
    icon: UserSearch,
    tint: 'violet',
    tradeListName: 'professions',
    tradeLabel: 'Profession',
    searchPlaceholder: 'Designer, accountant, tutor…',
    createLabel: 'List my skills',
    pitch: 'Show your skills and portfolio to clients in Hire.',
    titleLabel: 'Headline',
    titlePlaceholder: 'Brand and app designer',
    skillsPlaceholder: 'Figma, logos, packaging',
    photosLabel: 'Portfolio',
    verifiedFieldsText: 'your profession',
  },
  artisan: {
    label: 'Artisan',
    directoryTitle: 'Artisans',
    icon: Wrench,
    tint: 'orange',
    tradeListName: 'trades',
    tradeLabel: 'Trade',
    searchPlaceholder: 'Plumber, tailor, mechanic…',
    createLabel: 'List my business',
    pitch: 'Let people nearby find your trade in Artisans.',
    titleLabel: 'Business name',
    titlePlaceholder: 'Emeka Woodworks',
    skillsPlaceholder: 'Furniture, wardrobes, kitchens',
    photosLabel: 'Work',
    verifiedFieldsText: 'your business name or trade',
  },
};

export function listTradeOptions(referenceData, kind) {
  return referenceData.serviceProfiles[PROFILE_KINDS[kind].tradeListName].map((name) => ({ value: name, label: name }));
}
