/** Returns the `code` of a native module's rejection or error event. */
export function getNativeErrorCode(error: unknown): unknown {
  return error instanceof Object && 'code' in error ? error.code : undefined;
}
