import type { Href } from 'expo-router';

export const routeOfRequest = (id: string): Href => ({ pathname: '/requests/[id]', params: { id } });

export const routeOfDocuments = (id: string): Href => ({
  pathname: '/requests/[id]/documents',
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

export const routeOfDraft = (draft: { id: string; requestId?: string }): Href =>
  draft.requestId ? routeOfDocuments(draft.requestId) : routeOfForm({ draft: draft.id });
