import { createOTP } from '@better-auth/utils/otp';
import {
  constantTimeEqual,
  generateRandomString,
  symmetricDecrypt,
  symmetricEncrypt,
} from 'better-auth/crypto';
import type { Config } from '../platform/config';

const STEP_MS = 30_000;
/** A phone's clock may be a step early or late. */
const DRIFTS = [1, 0, -1];

/** A new secret, as the database keeps it and as an authenticator app reads it. */
export async function createTotp({ secret: key, insurer }: Config, email: string) {
  const secret = generateRandomString(32);
  return {
    totpSecret: await symmetricEncrypt({ key, data: secret }),
    // The library writes a space in the query as `+`, which authenticator apps show as it stands.
    totpUri: createOTP(secret).url(insurer.name, email).replaceAll('+', '%20'),
  };
}

/** The time step that a code belongs to, or null for a wrong code. */
export async function stepOfCode({ secret: key }: Config, totpSecret: string, code: string, now: Date) {
  const otp = createOTP(await symmetricDecrypt({ key, data: totpSecret }));
  for (const drift of DRIFTS) {
    const step = Math.floor(now.getTime() / STEP_MS) + drift;
    if (constantTimeEqual(await otp.hotp(step), code)) return step;
  }
  return null;
}
