import { notifications } from '@mantine/notifications';

import { getErrorMessage } from './errors';

const ERROR_TIMEOUT_MS = 10_000;

export function showSuccess(message: string): void {
  notifications.show({ message, color: 'green', role: 'status' });
}

export function showError(error: unknown, title?: string): void {
  notifications.show({
    title,
    message: getErrorMessage(error),
    color: 'red',
    autoClose: ERROR_TIMEOUT_MS,
  });
}
