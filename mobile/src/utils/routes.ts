import type { Href } from 'expo-router';

export const routeOfRequest = (id: string): Href => ({ pathname: '/requests/[id]', params: { id } });

export const routeOfDocuments = (id: string): Href => ({
  pathname: '/requests/[id]/documents',
  params: { id },
});

export const routeOfDraft = (draft: { id: string; requestId?: string }): Href =>
  draft.requestId
    ? routeOfDocuments(draft.requestId)
    : { pathname: '/requests/new', params: { draft: draft.id } };
