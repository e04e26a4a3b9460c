import { media as deviceMedia } from '@ojaiki/mobile/src/services/media';

export const media = {
  ...deviceMedia,
  // A browser's FormData takes a File where React Native's takes a URI.
  createFormPart: async ({ uri, name }) => new File([await (await fetch(uri)).blob()], name),
};
