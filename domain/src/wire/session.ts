import { z } from 'zod';
import { timestamp } from './common';
import * as field from './fields';
import { contract, member, plan } from './members';

/** `GET /insurer`, open to all. Phones are digits. */
export const insurer = z.object({
  name: z.string(),
  ansRegistration: z.string(),
  servicePhone: z.string(),
  ombudsmanPhone: z.string(),
  ombudsmanEmail: z.string().nullable(),
  isDemo: z.boolean(),
});
export type Insurer = z.infer<typeof insurer>;

/** `GET /session/authorize` opens the login page, which returns to `redirectUri?code=…&state=…`. */
export const authorizeQuery = z.object({
  redirectUri: field.requiredText(500),
  /** PKCE's S256 challenge. */
  codeChallenge: z.string().regex(/^[\w-]{43}$/),
  state: field.requiredText(200),
  lang: z.enum(['pt', 'en']).optional(),
});
export type AuthorizeQuery = z.infer<typeof authorizeQuery>;

/** `POST /session/token`. `DELETE /session` revokes the token. */
export const codeExchange = z.object({
  code: field.requiredText(500),
  codeVerifier: field.requiredText(128),
  redirectUri: field.requiredText(500),
});
export type CodeExchange = z.infer<typeof codeExchange>;

export const grant = z.object({ token: z.string(), cpf: z.string(), expiresAt: timestamp });
export type Grant = z.infer<typeof grant>;

/** `POST /session/revocations`. The token's SHA-256 in base64url can end it, and cannot stand for it. */
export const revocation = z.object({ tokenHash: z.string().regex(/^[\w-]{43}$/) });
export type Revocation = z.infer<typeof revocation>;

/** `POST /session/match`. */
export const matchBody = z.object({ cpf: field.cpf });

export const membership = z.object({ member, contract, plan, beneficiaries: z.array(member) });
export type Membership = z.infer<typeof membership>;

/** `GET /session/code-address`: where the caller's sign-in codes go. `/session/confirm-email` is the page that moves it. */
export const codeAddress = z.object({ codeEmail: z.string().nullable() });
export type CodeAddress = z.infer<typeof codeAddress>;
