/** What staff read for each error code of the API. */
export const ERROR_MESSAGES: Partial<Record<string, string>> = {
  network_error: 'The server cannot be reached. Check your connection and try again.',
  service_unavailable: 'The server is busy or restarting. Try again in a minute.',
  not_found: 'This record does not exist, or has been removed.',
  invalid_input: 'Some of these details are not valid.',
  invalid_cursor: 'This link is out of date.',
  payload_too_large: 'This file is too large. Photos can be up to 10 MB and sheets up to 50 MB.',
  unauthenticated: 'Your session has ended. Sign in again.',
  invalid_credentials: 'The email or password is incorrect.',
  access_not_active: 'This account has no access to the console.',
};
