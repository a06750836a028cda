import { View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 500;
/** How far a finger strays between two taps. */
const RADIUS_PT = 28;

const usePlace = create<{ x: number; y: number } | null>(() => null);
let timer: ReturnType<typeof setTimeout> | undefined;

function keepRaised() {
  clearTimeout(timer);
  timer = setTimeout(() => usePlace.setState(null, true), DOUBLE_TAP_MS);
}

/** A press by keyboard or screen reader has no place, and raises nothing. */
export function shieldPlaceOf(event: GestureResponderEvent | undefined) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (!x || !y) return;
  usePlace.setState({ x, y }, true);
  keepRaised();
}

/** Lies over the place of the last press, so the second half of a double tap never reaches what has just come there. */
export function DoubleTapShield() {
  const place = usePlace();
  return (
    place && (
      <View
        aria-hidden
        collapsable={false}
        onStartShouldSetResponder={() => true}
        onResponderGrant={keepRaised}
        className="absolute z-50"
        style={{
          left: place.x - RADIUS_PT,
          top: place.y - RADIUS_PT,
          width: 2 * RADIUS_PT,
          height: 2 * RADIUS_PT,
        }}
      />
    )
  );
}
