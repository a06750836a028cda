import compress from '@fastify/compress';
import type { Api } from './api';

/** For JSON answers alone: built files come compressed, and a login page's size must not hint at what it holds. */
export async function compressAnswers(api: Api) {
  api.addHook('onRoute', (route) => {
    if (!route.schema?.response) route.compress = false;
  });
  // The one encoding that Android's HTTP client asks for.
  await api.register(compress, { encodings: ['gzip'], globalDecompression: false });
}
