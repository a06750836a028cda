import fs from 'node:fs';
import path from 'node:path';
import { MEDIA_TYPES, UPLOAD_NAME, UPLOADS_PATH, type FileExtension } from '@dental/domain/rules/attachments';
import { MAX_UPLOAD_BYTES } from '@dental/domain/rules/limits';
import { uploadResult } from '@dental/domain/wire/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { memberUploader, uploaderOf } from '../db/uploads';
import type { Routes } from '../http/api';
import { asDownload } from '../http/files';
import { staffOf, viewerOf } from '../http/guard';
import { invalid } from '../refusal';
import { fileForMember, fileForStaff, saveUpload } from '../services/uploads';
import { brokenFile, fileTooLarge } from '../text/uploads';

const LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 };
const FORM_OVERHEAD_BYTES = 64 * 1024;

async function receiveFile(request: FastifyRequest) {
  if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES + FORM_OVERHEAD_BYTES)
    throw fileTooLarge();
  // The parser's errors for a form that was cut short carry no status.
  const cutShort = (error: Error): never => {
    throw 'statusCode' in error ? error : brokenFile();
  };
  const part = await request.file({ limits: LIMITS, throwFileSizeLimit: false }).catch(cutShort);
  if (part?.fieldname !== 'file') throw invalid({ file: 'attachments.required' });
  const bytes = await part.toBuffer().catch(cutShort);
  if (part.file.truncated) throw fileTooLarge();
  return bytes;
}

async function sendFile(reply: FastifyReply, file: string) {
  const { size } = await fs.promises.stat(file);
  const mediaType = MEDIA_TYPES[path.extname(file).slice(1) as FileExtension];
  return asDownload(reply, path.basename(file), mediaType)
    .header('content-length', size)
    .send(fs.createReadStream(file));
}

export const uploadRoutes: Routes = (api, context) => {
  const upload = {
    schema: {
      summary: 'Store a JPEG, PNG or PDF of up to 10 MiB, sent as the multipart field `file`',
      response: { 201: uploadResult },
    },
  };
  const download = {
    schema: { summary: 'A stored file', params: z.object({ name: z.string().regex(UPLOAD_NAME) }) },
  };

  api.post('/uploads', upload, async (request, reply) =>
    reply
      .status(201)
      .send(await saveUpload(context, memberUploader(viewerOf(request)), await receiveFile(request))),
  );
  api.post('/staff/uploads', upload, async (request, reply) =>
    reply
      .status(201)
      .send(await saveUpload(context, uploaderOf(staffOf(request)), await receiveFile(request))),
  );
  api.get('/uploads/:name', download, async (request, reply) =>
    sendFile(reply, await fileForMember(context, viewerOf(request), UPLOADS_PATH + request.params.name)),
  );
  api.get('/staff/uploads/:name', download, async (request, reply) =>
    sendFile(reply, await fileForStaff(context, staffOf(request), UPLOADS_PATH + request.params.name)),
  );
};
