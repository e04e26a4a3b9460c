const ERROR_MESSAGES = {
  unpaid_chargeback:
    'This account owes money from a reversed payment. Settle that case and clear its withdrawal suspension first.',
  invalid_credentials: 'That email and password don’t match a staff account.',
  invalid_code: 'That code is wrong or has expired.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  own_case: 'This case involves you, so a colleague must decide it.',
  no_matching_account:
    'No live account has confirmed this email yet. Ask the person to sign up with it and confirm it.',
  not_found: 'This is no longer open. A colleague may have dealt with it.',
  subject_changed: 'They changed their name or listing while you were looking. Reload the page and check it again.',
  already_decided: 'A colleague has already decided this.',
  provider_unavailable: 'Paystack or another service isn’t answering. Try again in a few minutes.',
};
const FIELD_ERROR_MESSAGES = {
  email: { required: 'Enter your email.', default: 'Enter an email like name@example.com.' },
  password: { required: 'Enter your password.', default: 'That password is too long.' },
  code: { invalid_code: ERROR_MESSAGES.invalid_code, default: 'Enter the 6 digits from the email.' },
  reason: { too_long: 'Keep the reason to 500 characters or fewer.', default: 'Give a reason of a few words.' },
};

export function getErrorMessage(error) {
  if (!error.response) return 'We couldn’t reach the server. Check your connection and try again.';
  const { status, data } = error.response;
  if (ERROR_MESSAGES[data.code]) return ERROR_MESSAGES[data.code];
  if (status === 409) return 'This has changed since you opened it. Reload the page to see where it stands.';
  return 'Something went wrong on our side. Try again in a moment.';
}

export function getFieldErrorMessage(error, fieldName) {
  const code = error?.response?.data.fieldErrors?.[fieldName];
  return code && (FIELD_ERROR_MESSAGES[fieldName][code] ?? FIELD_ERROR_MESSAGES[fieldName].default);
}
