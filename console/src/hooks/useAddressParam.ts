import { useSearchParams } from 'react-router';

/** A value kept in the page's address, so that going back or reloading keeps it. */
export function useAddressParam(name: string) {
  const [params, setParams] = useSearchParams();
  const change = (value: string) => {
    const changed = new URLSearchParams(location.search);
    if (value) changed.set(name, value);
    else changed.delete(name);
    setParams(changed, { replace: true });
  };
  return [params.get(name) ?? '', change] as const;
}
