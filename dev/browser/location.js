import { showChoiceDialog } from '../fakes/ChoiceDialog';

/** A browser has no reverse geocoding, so the developer picks the address. */
export const location = {
  getCurrentAddress: () =>
    showChoiceDialog({
      title: 'Allow Ojaiki to use your location?',
      message: 'This stands in for the phone’s permission prompt.',
      options: [
        { label: 'Allow, in Ikeja', value: { isGranted: true, address: { region: 'Lagos State', city: 'Ikeja' } } },
        { label: 'Allow, abroad', value: { isGranted: true, address: { region: 'Greater Accra', city: 'Accra' } } },
        { label: 'Don’t allow', value: { isGranted: false } },
      ],
    }),
};
