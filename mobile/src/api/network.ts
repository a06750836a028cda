import type {
  NewRating,
  ProviderDetail,
  ProviderPage,
  ProviderQuery,
  Rating,
} from '@dental/domain/wire/network';
import { read, readItems, server } from './client';

export const searchProviders = (query: ProviderQuery) => read<ProviderPage>('/providers', query);

export const getProvider = (id: string) => read<ProviderDetail>(`/providers/${encodeURIComponent(id)}`);

export const getSpecialties = () => readItems<string>('/specialties');

export const rateProvider = async (rating: NewRating) => (await server.post<Rating>('/ratings', rating)).data;
