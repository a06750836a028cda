import type { Href } from 'expo-router';

export const routeOfRequest = (id: string): Href => ({ pathname: '/requests/[id]', params: { id } });

export const routeOfFollowUp = (id: string, kind: 'documents' | 'reanalysis' | 'payout'): Href => ({
  pathname: `/requests/[id]/${kind}`,
  params: { id },
});

/** `draft` is the id that the request will have. The others count only for a new one. */
export const routeOfForm = (params: {
  draft: string;
  type?: string;
  prior?: string;
  repeat?: string;
}): Href => ({
  pathname: '/requests/new',
  params,
});

type DraftOf = { kind: 'request'; id: string } | { kind: 'documents' | 'reanalysis'; requestId: string };

export const routeOfDraft = (draft: DraftOf) =>
  draft.kind === 'request' ? routeOfForm({ draft: draft.id }) : routeOfFollowUp(draft.requestId, draft.kind);
