import type { FastifyReply } from 'fastify';

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** `name` is always ours, never a user's. `headers.ts` keeps a browser from running the file. */
export const asDownload = (reply: FastifyReply, name: string, mediaType: string) =>
  reply.type(mediaType).header('content-disposition', `attachment; filename="${name}"`);
