import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { onlineManager } from '@tanstack/react-query';

import { createCrashReporter, removeErrorMessage } from './createCrashReporter';

function startCrashlytics() {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  // This call installs Crashlytics' own handler, which would record each message, offline too.
  const crashlytics = getCrashlytics();
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const handleError = onlineManager.isOnline() ? crashlyticsHandler : defaultHandler;
    handleError(removeErrorMessage(error), isFatal);
  });
  return (error) => recordError(crashlytics, error);
}

// A build without the Firebase configuration files has no Firebase app.
export const crashReporter = createCrashReporter(getApps().length > 0 ? startCrashlytics() : console.error);
