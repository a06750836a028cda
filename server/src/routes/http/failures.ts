import { languageOf } from '@dental/domain/text/language';
import { isProblemKey, type ProblemKey } from '@dental/domain/text/problems';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ZodError, type core } from 'zod';
import { isDiskFull, waitedTooLong } from '../../platform/errorCodes';
import { invalid, notFound, refusal, Refusal, tooOften } from '../../platform/refusal';

const MAX_FIELDS_NAMED = 30;

const unreadable = refusal(
  422,
  'unreadable',
  'O corpo do pedido não é um JSON ou formulário válido.',
  'The body is not valid JSON or a valid form.',
);
const tooLarge = refusal(
  413,
  'too_large',
  'O conteúdo enviado é grande demais.',
  'What was sent is too large.',
);
const wrongContentType = refusal(
  415,
  'content_type',
  'Esta rota não aceita este Content-Type.',
  'This route does not take this Content-Type.',
);
const otherVersion = refusal(
  412,
  'precondition',
  'O arquivo mudou. Baixe-o de novo.',
  'The file has changed. Download it again.',
);
const outOfRange = refusal(416, 'range', 'O arquivo não tem esse trecho.', 'The file has no such range.');
const busy = refusal(
  503,
  'busy',
  'O servidor está ocupado e nada foi salvo. Tente de novo.',
  'The server is busy, and nothing was saved. Try again.',
);
const diskFull = refusal(
  507,
  'storage_full',
  'O servidor está sem espaço e nada foi salvo. Tente mais tarde.',
  'The server is out of storage, and nothing was saved. Try again later.',
);
const fault = refusal(
  500,
  'server_error',
  'Algo falhou do nosso lado. Tente de novo.',
  'Something failed on our side. Try again.',
);

const BY_STATUS: Record<number, () => Refusal> = {
  400: unreadable,
  403: notFound,
  404: notFound,
  406: wrongContentType,
  412: otherVersion,
  413: tooLarge,
  414: notFound,
  415: wrongContentType,
  416: outOfRange,
  429: tooOften,
};

function problemsOf(issue: core.$ZodIssue): [string, ProblemKey][] {
  if (issue.code === 'unrecognized_keys') return issue.keys.map((key) => [key, 'readOnly']);
  return [[issue.path.join('.') || 'body', isProblemKey(issue.message) ? issue.message : 'invalid']];
}

/** What the caller is told of any error, over HTTP or a socket. */
export function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) {
    // An id of the wrong shape names nothing.
    if ('validationContext' in error && error.validationContext === 'params') return notFound();
    // Reversed, so that a field's first problem is the one that stays.
    return invalid(Object.fromEntries(error.issues.flatMap(problemsOf).slice(0, MAX_FIELDS_NAMED).reverse()));
  }
  if (isDiskFull(error)) return diskFull();
  if (waitedTooLong(error)) return busy();
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  return (BY_STATUS[status] ?? fault)();
}

export const languageFor = (request: FastifyRequest) => languageOf(request.headers['accept-language']);

/** The refusal for an error. A fault of ours also goes to the log. */
export function reportFailure(error: unknown, request: FastifyRequest) {
  const answer = refusalFor(error);
  if (answer.status >= 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return answer;
}

export function answerFailure(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const answer = reportFailure(error, request);
  return reply
    .status(answer.status)
    .type('application/json')
    .send(JSON.stringify(answer.body(languageFor(request))));
}
