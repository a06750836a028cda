import { dayOf } from '@dental/domain/input/dates';
import { keepsAccess } from '@dental/domain/rules/leaving';
import { hashOfToken } from './hashes';
import type { Caller } from '../platform/callers';
import type { Context } from '../services/context';
import { deleteExpired, deleteSignIns, deleteToken, findTokenOwner } from '../db/auth/tokens';
import type { Db } from '../db/database';
import { tokenRoom, userRoom } from '../platform/hub';

/** Runs on every request. Nothing is cached, so a revocation holds at once on every server. */
export async function identify({ db, now }: Context, token: string): Promise<Caller | null> {
  const user = await findTokenOwner(db, hashOfToken(token), now());
  if (user?.role) return { kind: 'staff', id: user.id, name: user.name, role: user.role };
  if (!user?.cpf) return null;
  const memberId = keepsAccess(user, dayOf(now())) ? user.memberId : null;
  return { kind: 'account', id: user.id, cpf: user.cpf, memberId };
}

export async function revokeToken({ db, hub }: Context, hash: string) {
  await deleteToken(db, hash);
  hub.io.in(tokenRoom(hash)).disconnectSockets(true);
}

/** Ends every sign-in of the user whose id `change` gives, in one transaction with that change. */
export async function endSignInsWith({ db, hub }: Context, change: (tx: Db) => Promise<string | undefined>) {
  const userId = await db.transaction(async (tx) => {
    const id = await change(tx);
    if (id !== undefined) await deleteSignIns(tx, id);
    return id;
  });
  if (userId !== undefined) hub.io.in(userRoom(userId)).disconnectSockets(true);
}

export const forgetExpired = ({ db, now }: Context) => deleteExpired(db, now());
