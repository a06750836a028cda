import { ServerFailure } from '@/api/failure';
import { revokeToken } from '@/api/session';

const waiting = new Set<string>();

/** Tries again what could not be revoked offline. The tokens wait in memory only: sign-out stores none. */
export function revokeWaitingTokens() {
  for (const token of waiting) {
    waiting.delete(token);
    revokeToken(token).catch((error: unknown) => {
      if (error instanceof ServerFailure && error.isTemporary) waiting.add(token);
    });
  }
}

export function revokeWhenPossible(token: string) {
  waiting.add(token);
  revokeWaitingTokens();
}
