import { showToast } from '../stores/toast';

export class ApiError extends Error {
  constructor({ status, code, message = code, fieldErrors = {} }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }

  /** `response` is undefined after a timeout or a lost connection. A proxy's response has no JSON body. */
  static fromResponse(response) {
    if (!response) return new ApiError({ code: 'network_error' });
    const { code = `http_${response.status}`, message, fieldErrors } = response.data ?? {};
    return new ApiError({ status: response.status, code, message, fieldErrors });
  }
}

/** Whether the server may have committed the request that failed with `error`. */
export function isOutcomeUnknown(error) {
  return error.code === 'network_error' || (error.status >= 500 && error.code !== 'provider_unavailable');
}

const DEFAULT_MESSAGE = 'Something went wrong on our side. Please try again.';

const COMMON_MESSAGES = {
  network_error: 'We couldn’t reach Ojaiki. Check your connection and try again.',
  request_not_received: 'We haven’t received this yet. Try again: it won’t be done twice.',
  provider_unavailable: 'This service isn’t responding right now. Try again in a few minutes.',
  rate_limited: 'That’s too many tries for now. Wait a little, then try again.',
  not_found: 'This is no longer available.',
  account_suspended: 'Your account is suspended. Open Account to see why and how to reach us.',
  membership_required: 'Become a member to do this.',
  validation_failed: 'Something you entered isn’t valid. Check it and try again.',
  required: 'Fill this in.',
  invalid: 'This doesn’t look right. Check it and try again.',
  too_short: 'This is too short.',
  too_long: 'This is too long.',
  too_small: 'This is too low.',
  too_large: 'This is too high.',
};

/** Returns the user's wording for an error code. `messages` adds a feature's own codes. */
export function getErrorMessage(code, messages = {}) {
  return messages[code] ?? COMMON_MESSAGES[code] ?? DEFAULT_MESSAGE;
}

export function showErrorToast(error, messages) {
  showToast({ message: getErrorMessage(error.code, messages), isError: true });
}
