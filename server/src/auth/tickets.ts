import { symmetricDecrypt, symmetricEncrypt } from 'better-auth/crypto';
import { z } from 'zod';
import type { Context } from '../services/context';
import { codeExpiry } from './codes';

// What one page hands to the next in its address. It is sealed, as addresses stay in histories and proxies' logs.

const contents = z.object({ cpf: z.string(), email: z.string().optional(), expiresAt: z.string() });

export type Ticket = z.infer<typeof contents> & { sealed: string };

export const sealTicket = (context: Context, facts: Pick<Ticket, 'cpf' | 'email'>) =>
  symmetricEncrypt({
    key: context.config.secret,
    data: JSON.stringify({ ...facts, expiresAt: codeExpiry(context) }),
  });

/** Undefined for one that has expired, or that this server did not make. */
export async function openTicket({ config, now }: Context, sealed: string): Promise<Ticket | undefined> {
  const ticket = await symmetricDecrypt({ key: config.secret, data: sealed })
    .then((text) => contents.parse(JSON.parse(text)))
    .catch(() => undefined);
  return ticket && ticket.expiresAt > now().toISOString() ? { ...ticket, sealed } : undefined;
}
