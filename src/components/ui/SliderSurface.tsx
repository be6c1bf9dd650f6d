import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Room at each end for a handle that sits outside the track. */
export const SLIDER_PADDING = 14;

const DRAG_THRESHOLD = 3;

/** Each fraction is a position along the track, below 0 or above 1 outside it. */
type Props = {
  onTap(fraction: number): void;
  onDragStart?(fraction: number): void;
  onDrag(fraction: number): void;
  children: ReactNode;
};

/** Reports taps and horizontal drags, and leaves vertical drags to the sheet around it. */
export function SliderSurface({ onTap, onDragStart, onDrag, children }: Props) {
  const [width, setWidth] = useState(0);
  const getFraction = (x: number) =>
    (x - SLIDER_PADDING) / (width - 2 * SLIDER_PADDING);

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onBegin(event => onDragStart?.(getFraction(event.x)))
      .onUpdate(event => onDrag(getFraction(event.x))),
    Gesture.Tap()
      .runOnJS(true)
      .onStart(event => onTap(getFraction(event.x))),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={{ paddingHorizontal: SLIDER_PADDING }}
      >
        <View className="h-11 justify-center">{children}</View>
      </View>
    </GestureDetector>
  );
}
