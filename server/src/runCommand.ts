function describeError(error: unknown): string {
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join(', ');
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  // The message of Drizzle's wrapper holds the whole statement and its parameters.
  const message = 'query' in error ? 'Query failed' : error.message;
  return error.cause ? `${message}: ${describeError(error.cause)}` : message;
}

/** Runs an entry point. A failure is printed without a stack trace, and the exit code is 1. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}
