import { useEffect } from 'react';
import { create } from 'zustand';

const usePainted = create(() => false);

/** False only while the app's first screen is being drawn. What the card does not need waits for it. */
export function useHasPainted() {
  const hasPainted = usePainted();
  useEffect(() => {
    // A frame's callback runs just before its paint, and a timer set there just after.
    if (!hasPainted) requestAnimationFrame(() => setTimeout(() => usePainted.setState(true)));
  }, [hasPainted]);
  return hasPainted;
}
