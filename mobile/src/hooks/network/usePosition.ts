import { useRef, useState } from 'react';
import { findPosition, type Position } from '@/device/location';

export const POSITION_PATIENCE_MS = 6_000;

type PositionFault = 'denied' | 'unavailable' | 'slow';

/** Where the phone is, once asked. A slow position still replaces `slow` when it comes. */
export function usePosition() {
  const [position, setPosition] = useState<Position | PositionFault | 'locating' | null>(null);
  const latestTry = useRef(0);

  async function locate() {
    latestTry.current += 1;
    const thisTry = latestTry.current;
    const report = (result: typeof position) => thisTry === latestTry.current && setPosition(result);
    report('locating');
    const timer = setTimeout(report, POSITION_PATIENCE_MS, 'slow');
    report(await findPosition());
    clearTimeout(timer);
  }

  function forget() {
    latestTry.current += 1;
    setPosition(null);
  }

  return { position, locate, forget };
}
