/** A failure as the operator reads it. */
export function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // Drizzle's own message lists the query's parameters, which are members' data.
  if ('query' in error && error.cause) return explain(error.cause);
  if (error instanceof AggregateError) return explain(error.errors[0]);
  if ('severity' in error) return `The database failed: ${error.message}`;
  const isUnreachable = 'syscall' in error && /^(?:connect|getaddrinfo)$/.test(String(error.syscall));
  return isUnreachable ? `The database in DATABASE_URL does not answer: ${error.message}` : error.message;
}
