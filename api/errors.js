import { isAxiosError } from 'axios';

const TRANSIENT_CLIENT_STATUSES = [401, 408, 410, 429];

export const UNREACHABLE_MESSAGE = "Can't reach the server, try again";

/** An error whose message is written for the user. */
export class UserError extends Error {}

export const getErrorCode = (error) => error.response?.data?.code;

export const isUnreachable = (error) => isAxiosError(error) && !error.response;

/** Returns whether repeating the same request would fail in the same way. */
export function isRefusal(error) {
  const status = error.response?.status;
  const isRefusedStatus =
    status >= 400 && status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(status);
  return isRefusedStatus || error instanceof UserError;
}

export function getErrorMessage(error) {
  if (error instanceof UserError) return error.message;
  if (isUnreachable(error)) return UNREACHABLE_MESSAGE;
  return error.response?.data?.message ?? 'Something went wrong. Try again.';
}
