import type { Changes, ChangesQuery } from '@dental/domain/wire/changes';
import { server } from './client';

export const getChanges = async (query: ChangesQuery) => (await server.post<Changes>('/changes', query)).data;
