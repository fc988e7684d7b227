const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
/** Too many connections, shutdown, crash, and not accepting connections. */
const UNAVAILABLE_SQL_STATES = ['53300', '57P01', '57P02', '57P03'];
/** The driver's own errors have no code. */
const DRIVER_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

/** Returns whether `error` reports a lost or refused connection, after which a retry can succeed. */
export function isConnectionError({ code = '', message }: Error & { code?: string }): boolean {
  return NETWORK_ERROR_CODES.includes(code) || UNAVAILABLE_SQL_STATES.includes(code) || DRIVER_MESSAGE.test(message);
}
