import { useQuery } from '@tanstack/react-query';
import { KEYS } from '@/api/keys';
import { getProvider, getSpecialties } from '@/api/network';

export const useProvider = (id: string) =>
  useQuery({ queryKey: KEYS.network.provider(id), queryFn: () => getProvider(id) });

export const useSpecialties = () => useQuery({ queryKey: KEYS.network.specialties, queryFn: getSpecialties });
