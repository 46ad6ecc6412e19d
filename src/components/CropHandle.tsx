// A part of the crop frame that a finger can drag.
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import type { Point } from '../photos/crop';
import type { Rect, Size } from '../services/photos';

interface Props {
  name: string;
  /** In points, as is the size at which the picture shows. */
  place: Rect;
  pictureSize: Size;
  crop: Rect;
  /** The crop as the drag found it, and the whole drag so far in fractions of the picture. */
  onDrag: (from: Rect, by: Point) => void;
  children?: ReactNode;
}

export function CropHandle({
  name,
  place,
  pictureSize,
  crop,
  onDrag,
  children,
}: Props): ReactElement {
  const cropAtTouch = useRef(crop);
  const pan = usePanGesture({
    testID: `crop-${name}`,
    runOnJS: true,
    minDistance: 0,
    onBegin() {
      cropAtTouch.current = crop;
    },
    onUpdate({ translationX, translationY }) {
      const by = { x: translationX / pictureSize.width, y: translationY / pictureSize.height };
      onDrag(cropAtTouch.current, by);
    },
  });
  const { x, y, width, height } = place;
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={[styles.handle, { left: x, top: y, width, height }]}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
