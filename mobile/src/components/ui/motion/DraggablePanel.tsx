import { DURATIONS_MS } from '@dental/domain/look/scales';
import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PAGE_WIDTH_PT } from '@/theme/layout';
import { timingOf } from './useEntrance';

export type DraggablePanelProps = {
  /** In points, the handle included. It never passes the room that there is. */
  height: number;
  topInset: number;
  /** The part that the finger drags. The content scrolls instead. */
  handle: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

// The library takes its handle as a component, which must stay the same one while it is dragged.
const HandleContext = createContext<ReactNode>(null);
const Handle = () => use(HandleContext);

/** The library's own announces itself, in English. */
const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={style} className="rounded-t-sheet bg-card" />
);

/** A panel that rises from the bottom, and closes when it is dragged down. */
export function DraggablePanel({ height, topInset, handle, onClose, children }: DraggablePanelProps) {
  return (
    // Android's modal is a window of its own, which needs its own gesture root.
    <GestureHandlerRootView
      pointerEvents="box-none"
      style={{ flex: 1, width: '100%', maxWidth: PAGE_WIDTH_PT, alignSelf: 'center' }}
    >
      <HandleContext value={handle}>
        <BottomSheet
          snapPoints={[height]}
          topInset={topInset}
          enableDynamicSizing={false}
          enableContentPanningGesture={false}
          enablePanDownToClose
          // Else it keeps spare height below the screen, which a browser scrolls to with the focus.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          animationConfigs={timingOf(DURATIONS_MS.enter)}
          handleComponent={Handle}
          backgroundComponent={Background}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          onClose={onClose}
        >
          {children}
        </BottomSheet>
      </HandleContext>
    </GestureHandlerRootView>
  );
}
