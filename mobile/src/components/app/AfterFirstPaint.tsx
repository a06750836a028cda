import type { ReactNode } from 'react';
import { useHasPainted } from '@/hooks/useHasPainted';

/** At the app's start, its children are drawn a frame after the card. */
export const AfterFirstPaint = ({ children }: { children: ReactNode }) => (useHasPainted() ? children : null);
