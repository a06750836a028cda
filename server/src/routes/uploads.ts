import fs from 'node:fs';
import path from 'node:path';
import { MEDIA_TYPES, UPLOAD_NAME, UPLOADS_PATH, type FileExtension } from '@dental/domain/rules/attachments';
import { MAX_UPLOAD_BYTES } from '@dental/domain/rules/limits';
import { uploadResult } from '@dental/domain/wire/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Routes } from './http/api';
import { asDownload } from './http/files';
import { accountOf, staffOf, viewerOf } from './http/guard';
import { sentFile } from './http/multipart';
import { fileForMember, fileForStaff, receiveUpload } from '../services/uploads';
import { fileTooLarge } from '../platform/files/refusals';

const fileOf = (request: FastifyRequest) => sentFile(request, MAX_UPLOAD_BYTES, fileTooLarge);

function sendFile(reply: FastifyReply, { file, size }: { file: string; size: number }) {
  const mediaType = MEDIA_TYPES[path.extname(file).slice(1) as FileExtension];
  return asDownload(reply, path.basename(file), mediaType)
    .header('content-length', size)
    .send(fs.createReadStream(file));
}

export const uploadRoutes: Routes = (api, context) => {
  const upload = {
    // Room for a retry beside those that a lost signal left hanging.
    config: { atOnce: 5 },
    schema: {
      summary: 'Store a JPEG, PNG or PDF of up to 10 MiB, sent as the multipart field `file`',
      response: { 201: uploadResult },
    },
  };
  const download = {
    schema: { summary: 'A stored file', params: z.object({ name: z.string().regex(UPLOAD_NAME) }) },
  };

  api.post('/uploads', upload, async (request, reply) =>
    reply.status(201).send(await receiveUpload(context, accountOf(request), fileOf(request))),
  );
  api.post('/staff/uploads', upload, async (request, reply) =>
    reply.status(201).send(await receiveUpload(context, staffOf(request), fileOf(request))),
  );
  api.get('/uploads/:name', download, async (request, reply) =>
    sendFile(reply, await fileForMember(context, viewerOf(request), UPLOADS_PATH + request.params.name)),
  );
  api.get('/staff/uploads/:name', download, async (request, reply) =>
    sendFile(reply, await fileForStaff(context, staffOf(request), UPLOADS_PATH + request.params.name)),
  );
};
