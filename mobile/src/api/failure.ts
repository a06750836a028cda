import type { ErrorBody } from '@dental/domain/wire/common';
import { COMMON_WORDS } from '@/locales/common';

/** Any failed call. `message` is fit to show, in the device's language. */
export class ServerFailure extends Error {
  /** Null when no answer came from our own server. */
  readonly status: number | null;
  /** The server's own code, or `unreachable`, `timeout`, `unavailable`, `cancelled` or `unexpected`. */
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number | null, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
  }

  /** Whether the same call may succeed later. */
  get isTemporary() {
    return this.status === null || this.status >= 500 || this.status === 408 || this.status === 429;
  }
}

export const failureMessage = (error: unknown) =>
  error instanceof ServerFailure ? error.message : COMMON_WORDS.unexpected;

/** Whether the server has said no, in a way that trying again will not change. A 401 only pauses. */
export const isRefusal = (error: unknown): error is ServerFailure =>
  error instanceof ServerFailure && !error.isTemporary && error.status !== 401;
