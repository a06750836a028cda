/** A failure as the operator reads it. */
export function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A failed query's own message lists its parameters, which are members' data.
  if ('query' in error) return `The database failed: ${explain(error.cause)}`;
  if (error instanceof AggregateError) return explain(error.errors[0]);
  const isDatabase =
    'severity' in error || ('syscall' in error && /^(?:connect|getaddrinfo)$/.test(String(error.syscall)));
  return isDatabase ? `${error.message} (from the database in DATABASE_URL)` : error.message;
}
