/** A start-up failure that the operator can correct. `message` is one line that names the variable and the cause. */
export class ConfigurationError extends Error {
  override readonly name = 'ConfigurationError';

  static fromCause(summary: string, cause: unknown): ConfigurationError {
    return new ConfigurationError(`${summary}: ${describeCause(cause)}`, { cause });
  }
}

function describeCause(cause: unknown): string {
  // Connecting to a host with several IP addresses fails with an AggregateError whose own message is empty.
  if (cause instanceof AggregateError) {
    return cause.errors.map(describeCause).join(', ');
  }
  return cause instanceof Error ? cause.message : String(cause);
}
