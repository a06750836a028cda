import type { FastifyRequest } from 'fastify';
import { connectionLost, invalid, Refusal } from '../../platform/refusal';
import { brokenFile } from '../../platform/files/refusals';

/** Room for the boundaries, headers and small fields around the file. */
const FORM_OVERHEAD_BYTES = 64 * 1024;
const FORM_LIMITS = { files: 1, fields: 10, fieldSize: 1024 };
/** A sender from whom nothing comes for so long is cut off. */
const STALL_MS = 30_000;

/** The parser's errors for a form that was cut short carry no status. */
const asRefusal = (error: unknown) =>
  error instanceof Refusal || (error instanceof Error && 'statusCode' in error) ? error : brokenFile();

/** The bytes of the multipart field `file`, as they arrive. It throws as soon as they pass `maxBytes`. */
export async function* sentFile(
  request: FastifyRequest,
  maxBytes: number,
  tooLarge: () => Refusal,
  onName?: (fileName: string) => void,
) {
  if (Number(request.headers['content-length']) > maxBytes + FORM_OVERHEAD_BYTES) throw tooLarge();
  const { socket } = request;
  // The parser would wait for ever on a request that closed before it began to listen.
  if (socket.destroyed) throw connectionLost();
  socket.setTimeout(STALL_MS);
  try {
    const part = await request.file({
      limits: { ...FORM_LIMITS, fileSize: maxBytes },
      throwFileSizeLimit: false,
    });
    if (part?.fieldname !== 'file') throw invalid({ file: 'attachments.required' });
    onName?.(part.filename ?? '');
    for await (const chunk of part.file as AsyncIterable<Buffer>) {
      if (part.file.truncated) break;
      yield chunk;
    }
    if (part.file.truncated) throw tooLarge();
  } catch (error) {
    throw asRefusal(error);
  } finally {
    socket.setTimeout(0);
  }
}
