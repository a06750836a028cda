import { pino } from 'pino';
import type { Config } from './config';

type SafeError = { type: string; code?: unknown; frames?: string[]; cause?: SafeError };

/** Messages quote queries' parameters and users' input, so a log gets an error's kind and place alone. */
function withoutMessage(error: unknown): SafeError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? [],
    cause: error.cause ? withoutMessage(error.cause) : undefined,
  };
}

export const createLog = ({ logLevel }: Config) =>
  pino({ level: logLevel, serializers: { err: withoutMessage } });
