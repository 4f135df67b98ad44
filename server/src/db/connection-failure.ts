// Recognises the errors that mean PostgreSQL is unreachable, restarting or out of connections.
import pg from 'pg';

/** SQLSTATE: connection exceptions, too many connections, and a server that is stopping or starting. */
const SQL_STATE_PATTERN = /^(08|53300|57P0)/;
const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'EHOSTUNREACH', 'ENOTFOUND'];
/** The driver gives these errors no code. */
const DRIVER_MESSAGE_PATTERN =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect/;

export function isConnectionFailure(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return SQL_STATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  if (error.cause) return isConnectionFailure(error.cause);
  const code = 'code' in error ? String(error.code) : '';
  return SOCKET_ERROR_CODES.includes(code) || DRIVER_MESSAGE_PATTERN.test(error.message);
}
