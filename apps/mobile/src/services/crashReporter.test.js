import { recordError } from '@react-native-firebase/crashlytics';
import { onlineManager } from '@tanstack/react-query';

const mockCrashlyticsHandler = jest.fn();
let globalHandler = jest.fn();

jest.mock('@react-native-firebase/app', () => ({ getApps: () => [{}] }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => global.ErrorUtils.setGlobalHandler(mockCrashlyticsHandler),
  recordError: jest.fn(),
}));
ErrorUtils.getGlobalHandler = () => globalHandler;
ErrorUtils.setGlobalHandler = (handler) => (globalHandler = handler);

const { crashReporter } = require('./crashReporter');

const ERROR = new TypeError('Cannot read ada@example.com');

beforeEach(() => {
  jest.clearAllMocks();
  onlineManager.setOnline(true);
});

test('reports a caught error without its message', () => {
  crashReporter.reportError(ERROR);

  const [, reportedError] = recordError.mock.lastCall;
  expect(reportedError.message + reportedError.stack).not.toContain('ada@example.com');
});

test('reports an uncaught error without its message', () => {
  globalHandler(ERROR, true);

  expect(mockCrashlyticsHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
});

test('reports nothing while offline', () => {
  onlineManager.setOnline(false);

  crashReporter.reportError(ERROR);
  globalHandler(ERROR, true);

  expect(recordError).not.toHaveBeenCalled();
  expect(mockCrashlyticsHandler).not.toHaveBeenCalled();
});
