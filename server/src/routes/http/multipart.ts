import type { FastifyRequest } from 'fastify';
import { invalid, type Refusal } from '../../platform/refusal';
import { brokenFile } from '../../platform/files/refusals';

/** Room for the boundaries, headers and small fields around the file. */
const FORM_OVERHEAD_BYTES = 64 * 1024;
const FORM_LIMITS = { files: 1, fields: 10, fieldSize: 1024 };

/** The parser's errors for a form that was cut short carry no status. */
const asRefusal = (error: unknown) =>
  error instanceof Error && 'statusCode' in error ? error : brokenFile();

/** The bytes of the multipart field `file`, as they arrive. It throws as soon as they pass `maxBytes`. */
export async function* sentFile(request: FastifyRequest, maxBytes: number, tooLarge: () => Refusal) {
  if (Number(request.headers['content-length']) > maxBytes + FORM_OVERHEAD_BYTES) throw tooLarge();
  const part = await request
    .file({ limits: { ...FORM_LIMITS, fileSize: maxBytes }, throwFileSizeLimit: false })
    .catch((error) => Promise.reject(asRefusal(error)));
  if (part?.fieldname !== 'file') throw invalid({ file: 'attachments.required' });
  try {
    for await (const chunk of part.file as AsyncIterable<Buffer>) {
      if (part.file.truncated) break;
      yield chunk;
    }
  } catch (error) {
    throw asRefusal(error);
  }
  if (part.file.truncated) throw tooLarge();
}
