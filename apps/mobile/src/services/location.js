import * as Location from 'expo-location';

export const location = {
  /** Resolves with `{ isGranted, address }`. `address` has `region`, `city` and `district`, and may be undefined. */
  async getCurrentAddress() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { isGranted: false };
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
    const [address] = await Location.reverseGeocodeAsync(coords);
    return { isGranted: true, address };
  },
};
