import { onlineManager } from '@tanstack/react-query';

/** Passes errors to `sendError` while online, without their message, which can quote what a user typed. */
export function createCrashReporter(sendError) {
  return {
    reportError(error) {
      if (!onlineManager.isOnline()) return;
      const anonymousError = new Error(error.name);
      anonymousError.stack = error.stack?.replace(error.message, '');
      sendError(anonymousError);
    },
  };
}
