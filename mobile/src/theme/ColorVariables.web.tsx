import { colorVariables, type ColorScheme } from '@dental/domain/look/palette';
import { useInsertionEffect, type ReactNode } from 'react';

/** On the document itself, since sheets and dialogs are drawn outside the app's root. */
export function ColorVariables({ scheme, children }: { scheme: ColorScheme; children: ReactNode }) {
  useInsertionEffect(() => {
    const { style } = document.documentElement;
    for (const [name, color] of Object.entries(colorVariables(scheme))) style.setProperty(name, color);
    style.colorScheme = scheme;
    style.backgroundColor = 'var(--page)';
  }, [scheme]);
  return children;
}
