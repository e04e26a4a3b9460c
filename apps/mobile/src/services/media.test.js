import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { media } from './media';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

test.each([
  { source: 'camera', apiLevel: 29, hasCamera: true, hasStorage: false, isGranted: true },
  { source: 'camera', apiLevel: 28, hasCamera: true, hasStorage: false, isGranted: false },
  { source: 'camera', apiLevel: 29, hasCamera: false, hasStorage: true, isGranted: false },
  { source: 'gallery', apiLevel: 29, hasCamera: false, hasStorage: true, isGranted: true },
  { source: 'gallery', apiLevel: 29, hasCamera: true, hasStorage: false, isGranted: false },
])(
  'requestPermission($source) is $isGranted at API level $apiLevel with hasCamera=$hasCamera, hasStorage=$hasStorage',
  async ({ source, apiLevel, hasCamera, hasStorage, isGranted }) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: hasCamera });
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: hasStorage });

    expect(await media.requestPermission(source)).toBe(isGranted);
  },
);
