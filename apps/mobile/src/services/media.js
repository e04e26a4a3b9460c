import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

const ANDROID_10_API_LEVEL = 29;

function getAssetUris(result) {
  return result?.assets?.map((asset) => asset.uri) ?? [];
}

async function renderImage(uri, width) {
  const context = ImageManipulator.manipulate(uri);
  try {
    return await (width ? context.resize({ width }) : context).renderAsync();
  } finally {
    context.release();
  }
}

export const media = {
  /** `source` is 'camera' or 'gallery'. */
  async requestPermission(source) {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return false;
    // Before Android 10, the camera also needs the storage permission.
    const needsStorage = source === 'gallery' || (Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL);
    return !needsStorage || (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;
  },

  /** Resolves with the chosen images' URIs, which are none if the user cancels. */
  async pickImages({ source, maxCount, cameraType }) {
    const result = await (source === 'camera'
      ? ImagePicker.launchCameraAsync({ cameraType })
      : ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount }));
    return getAssetUris(result);
  },

  /** Resolves with the images that were chosen while Android had destroyed the app's activity. */
  getPendingImages: async () => getAssetUris(await ImagePicker.getPendingResultAsync()),

  /** Resolves with the upright dimensions. The picker's own can be zero, or precede the EXIF rotation. */
  async measureImage(uri) {
    const image = await renderImage(uri);
    const size = { width: image.width, height: image.height };
    image.release();
    return size;
  },

  /** Converts any image that the phone can decode, including HEIC, to an upright JPEG. */
  async encodeJpeg(uri, { width, quality }) {
    const image = await renderImage(uri, width);
    try {
      const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true });
      return { uri: result.uri, sizeBytes: Math.ceil((result.base64.length * 3) / 4) };
    } finally {
      image.release();
    }
  },

  /** Resolves with null if the user cancels. Any type can be chosen, since WhatsApp saves files with no extension. */
  async pickDocument() {
    const asset = (await getDocumentAsync()).assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size } : null;
  },

  createFormPart: async ({ uri, name }) => ({ uri, name, type: 'application/octet-stream' }),
};
