import type { FastifyRequest } from 'fastify';
import { pino, stdTimeFunctions, type DestinationStream } from 'pino';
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

/** Fastify's own lines carry the request, whose URL and address are personal. */
const withoutUrl = (request: FastifyRequest) => ({
  method: request.method,
  route: request.routeOptions?.url,
});

export const createLog = ({ logLevel }: Pick<Config, 'logLevel'>, destination?: DestinationStream) =>
  pino(
    {
      level: logLevel,
      serializers: { err: withoutMessage, req: withoutUrl },
      timestamp: stdTimeFunctions.isoTime,
      hooks: {
        // pino and Fastify both fall back on an error's message as the line's own.
        logMethod([first, ...rest], write) {
          const error = first instanceof Object && 'err' in first ? first.err : first;
          const quotesError = error instanceof Error && (rest[0] ?? error.message) === error.message;
          Reflect.apply(write, this, quotesError ? [first, 'failure'] : [first, ...rest]);
        },
      },
    },
    destination,
  );
