import { onlineManager } from '@tanstack/react-query';

/** Returns `error` with its type and stack but not its message, which can quote what a user typed. */
export function removeErrorMessage(error) {
  const anonymousError = new Error(error?.name);
  anonymousError.stack = error?.stack?.replace(error.message, '');
  return anonymousError;
}

export function createCrashReporter(sendError) {
  return {
    reportError(error) {
      if (onlineManager.isOnline()) sendError(removeErrorMessage(error));
    },
  };
}
