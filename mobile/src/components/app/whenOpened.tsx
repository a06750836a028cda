import { useIsFocused } from 'expo-router';
import { useState, type ComponentType } from 'react';

/** Native tabs draw all five screens at start. This holds one back until its tab is first opened. */
export function whenOpened(Screen: ComponentType) {
  return function TabScreen() {
    const isFocused = useIsFocused();
    const [wasOpened, setWasOpened] = useState(isFocused);
    if (isFocused && !wasOpened) setWasOpened(true);
    return wasOpened ? <Screen /> : null;
  };
}
