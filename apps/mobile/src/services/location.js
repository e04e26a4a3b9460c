import * as Location from 'expo-location';

const MAX_POSITION_AGE_MS = 15 * 60 * 1000;

export const location = {
  /** Resolves with `{ isGranted, address }`. `address` has `region`, `city` and `district`, and may be undefined. */
  async getCurrentAddress() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { isGranted: false };
    // A new fix can take half a minute indoors, and a recent one names the same town.
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
    const [address] = await Location.reverseGeocodeAsync(coords);
    return { isGranted: true, address };
  },
};
