import { OWN_ANSWER_HEADER } from '@dental/domain/rules/ownAnswers';
import type { Config } from '../../platform/config';
import type { Api } from './api';

const POLICY = 'content-security-policy';

const CLOSED = ["default-src 'none'", "base-uri 'none'", "frame-ancestors 'none'"];

/** A content policy that allows nothing but what is listed. */
export const policyAllowing = (...directives: string[]) => ({
  [POLICY]: [...CLOSED, ...directives].join('; '),
});

const PAGE_HEADERS = {
  'x-frame-options': 'DENY',
  'referrer-policy': 'no-referrer',
  'permissions-policy': 'camera=(self), geolocation=(self), microphone=(), payment=(), usb=()',
};

// A `blob:` document inherits this policy, so an upload opened from a page runs no script of its own.
const BUILT_PAGE_POLICY = policyAllowing(
  "script-src 'self'",
  // React Native for Web writes its style sheet at run time.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "font-src 'self' data:",
  "connect-src 'self' blob: data:",
  "manifest-src 'self'",
  "form-action 'self'",
  // A browser shows a PDF as a frame with an embedded viewer.
  'frame-src blob:',
  'object-src blob:',
);

/**
 * Anything that is no page, uploads included, is sandboxed. No page has a Cross-Origin-Opener-Policy,
 * which would cut the web app off from its sign-in popup.
 */
export function addSecurityHeaders(api: Api, { publicUrl }: Config) {
  const forData = {
    [OWN_ANSWER_HEADER]: '1',
    'x-content-type-options': 'nosniff',
    [POLICY]: "default-src 'none'; frame-ancestors 'none'; sandbox",
    ...(publicUrl?.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
  };
  const forPages = { ...forData, ...PAGE_HEADERS, ...BUILT_PAGE_POLICY };

  api.addHook('onRequest', (request, reply, done) => {
    const { url = '', config } = request.routeOptions;
    reply.headers(config.isPage || /^\/(app|console)\b/.test(url) ? forPages : forData);
    done();
  });
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Marks a page that is not under `/app` or `/console`. */
    isPage?: boolean;
  }
}
