/** Whether an error, or one that caused it, has one of these codes. */
export const hasCode = (error: unknown, ...codes: unknown[]): boolean =>
  error instanceof Error &&
  (('code' in error && codes.includes(error.code)) || hasCode(error.cause, ...codes));

/** The file system's and PostgreSQL's codes for a full disk. */
export const isDiskFull = (error: unknown) => hasCode(error, 'ENOSPC', 'EDQUOT', '53100');

/** PostgreSQL gave up on a lock or a statement. */
export const waitedTooLong = (error: unknown) => hasCode(error, '55P03', '57014');
