import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './createCrashReporter';

// A build without the Firebase configuration files has no Firebase app, and reports nothing.
const crashlytics = getApps().length > 0 ? getCrashlytics() : null;

export const crashReporter = createCrashReporter((error) => crashlytics && recordError(crashlytics, error));
