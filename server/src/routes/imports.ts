import fs from 'node:fs/promises';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import {
  IMPORT_EVENTS_TYPE,
  importParams,
  importQuery,
  importReport,
  lastImport,
  MAX_IMPORT_BYTES,
  type ImportEvent,
} from '@dental/domain/wire/imports';
import type { FastifyReply } from 'fastify';
import type { Context } from '../services/context';
import type { Routes } from './http/api';
import { languageFor, refusalFor } from './http/failures';
import { staffOf } from './http/guard';
import { sentFile } from './http/multipart';
import { tooBig } from '../imports/refusals';
import { inScratchFolder } from '../platform/scratch';
import { importFile, readLastImport, type ImportOrder } from '../services/imports';

/** An import goes on to its end, even if the caller leaves. */
async function answerWithEvents(context: Context, order: ImportOrder, reply: FastifyReply) {
  const events = new PassThrough();
  const tell = (event: ImportEvent) => events.write(`${JSON.stringify(event)}\n`);
  // The second header stops nginx from holding the lines back.
  reply.type(IMPORT_EVENTS_TYPE).header('x-accel-buffering', 'no').send(events);
  try {
    tell({ report: await importFile(context, { ...order, onProgress: (progress) => tell({ progress }) }) });
  } catch (error) {
    const answer = refusalFor(error);
    if (answer.status >= 500) reply.log.error({ err: error }, 'import failed');
    tell({ refusal: answer.body(languageFor(reply.request)) });
  }
  events.end();
  return reply;
}

export const importRoutes: Routes = (api, context) => {
  api.get(
    '/staff/imports/last',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'The running import or the last one, with its outcome; null before the first',
        response: { 200: lastImport },
      },
    },
    (request) => readLastImport(context, languageFor(request)),
  );

  api.post(
    '/staff/imports/:kind',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Loads a CSV or xlsx, sent as the multipart field `file`: all of it or nothing',
        description: `A 422 adds \`rows: [{row, column, message}]\`. With \`Accept: ${IMPORT_EVENTS_TYPE}\` the answer is a line for each step of progress, then the report or the refusal.`,
        consumes: ['multipart/form-data'],
        params: importParams,
        querystring: importQuery,
        response: { 200: importReport },
      },
    },
    (request, reply) =>
      inScratchFolder(context.config.dataDir, async (folder) => {
        const file = path.join(folder, 'import');
        let fileName = '';
        await fs.writeFile(
          file,
          sentFile(request, MAX_IMPORT_BYTES, tooBig, (name) => (fileName = name)),
        );
        const order = { ...request.params, ...request.query, by: staffOf(request), file, fileName };
        return request.headers.accept === IMPORT_EVENTS_TYPE
          ? answerWithEvents(context, order, reply)
          : importFile(context, order);
      }),
  );
};
