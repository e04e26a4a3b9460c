import { GoogleSignin, statusCodes } from '@react-native-google-signin/google-signin';
import Constants from 'expo-constants';

const { googleWebClientId, googleIosClientId } = Constants.expoConfig.extra;

export const googleSignIn = {
  /** Shows Google's account chooser. Resolves with an ID token, or null if the user cancels. */
  async requestIdToken() {
    try {
      GoogleSignin.configure({ webClientId: googleWebClientId, iosClientId: googleIosClientId });
      await GoogleSignin.hasPlayServices();
      // Android skips the chooser while an account is remembered, which on a shared phone is the previous user's.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      return response.type === 'success' ? response.data.idToken : null;
    } catch (error) {
      const code = error.code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE ? 'play_services_missing' : 'google_failed';
      throw Object.assign(new Error(`Google sign-in failed with code=${error.code}`, { cause: error }), { code });
    }
  },
};
