import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import type { DraggablePanelProps } from './DraggablePanel';
import type { RippleProps } from './Ripple';
import type { RisingProps } from './Rising';

const useLoadedParts = create<{ parts?: typeof import('./parts') }>(() => ({}));

/** In a browser the motion libraries are a file of their own, fetched when something first moves. */
function useParts() {
  const { parts } = useLoadedParts();
  useEffect(() => {
    if (!parts) void import('./parts').then((loaded) => useLoadedParts.setState({ parts: loaded }));
  }, [parts]);
  return parts;
}

export function DraggablePanel(props: DraggablePanelProps) {
  const parts = useParts();
  return parts && <parts.DraggablePanel {...props} />;
}

export function Ripple(props: RippleProps) {
  const parts = useParts();
  return parts && <parts.Ripple {...props} />;
}

/** Content never waits for its entrance: it stands still unless the libraries are here already. */
export function Rising(props: RisingProps) {
  const [parts] = useState(useParts());
  return parts ? <parts.Rising {...props} /> : <View style={props.style}>{props.children}</View>;
}
