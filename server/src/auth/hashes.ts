import { createHash, createHmac } from 'node:crypto';
import type { Config } from '../platform/config';

/** How better-auth stores a token. */
export const hashOfToken = (token: string) => createHash('sha256').update(token).digest('base64url');

/** For values so few that a plain hash would give them away: CPFs, addresses, codes. */
export const keyedHash = ({ secret }: Config, ...parts: string[]) =>
  createHmac('sha256', secret).update(parts.join('\n')).digest('base64url');

// better-auth wants one e-mail an account, and families share theirs. The two domains also keep each
// kind of account out of the other's sign-in.

export const memberLoginAddress = (cpf: string) => `${cpf}@member.invalid`;

export const staffLoginAddress = (email: string) =>
  `${createHash('sha256').update(email).digest('hex')}@staff.invalid`;
