// A picture under a frame that can be moved, and resized by its corners.
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { dragCorner, fitInside, moveCrop, type Corner } from '../photos/crop';
import type { Picture, Rect, Size } from '../services/photos';
import { radius, TOUCH_TARGET } from '../theme/metrics';
import { fills } from '../theme/palette';
import { CropHandle } from './CropHandle';

interface Props {
  picture: Picture;
  crop: Rect;
  onChange: (crop: Rect) => void;
  /** A corner was dragged. */
  onReshape: () => void;
}

const CORNERS: Corner[] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
];

/** Room around the picture for the corners' targets, clear of the phone's own edge swipes. */
const MARGIN = 32;

function outlineOf({ x, y, width, height }: Rect): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export function CropArea({ picture, crop, onChange, onReshape }: Props): ReactElement {
  const { t } = useTranslation();
  const [area, setArea] = useState<Size>({ width: 2 * MARGIN, height: 2 * MARGIN });

  const size = fitInside(picture, {
    width: area.width - 2 * MARGIN,
    height: area.height - 2 * MARGIN,
  });
  const shown = { ...size, x: (area.width - size.width) / 2, y: (area.height - size.height) / 2 };
  const frame = {
    x: shown.x + crop.x * shown.width,
    y: shown.y + crop.y * shown.height,
    width: crop.width * shown.width,
    height: crop.height * shown.height,
  };

  // A picture is not mirrored in Arabic, so neither is its frame.
  return (
    <View
      accessible
      role="img"
      aria-label={t('photo.picture')}
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
      style={[styles.area, { direction: 'ltr' }]}
    >
      <Image source={picture.uri} contentFit="contain" cachePolicy="none" style={styles.picture} />
      <Svg width={area.width} height={area.height} style={styles.shade}>
        <Path d={outlineOf(shown) + outlineOf(frame)} fill={fills.backdrop} fillRule="evenodd" />
        <Path d={outlineOf(frame)} fill="none" stroke={fills.white} strokeWidth={1.5} />
      </Svg>
      <CropHandle
        name="frame"
        place={frame}
        crop={crop}
        pictureSize={shown}
        onDrag={(from, by) => onChange(moveCrop(from, by))}
      />
      {CORNERS.map((corner) => (
        <CropHandle
          key={`${corner.x}${corner.y}`}
          name={`corner-${corner.x}${corner.y}`}
          place={{
            x: frame.x + corner.x * frame.width - TOUCH_TARGET / 2,
            y: frame.y + corner.y * frame.height - TOUCH_TARGET / 2,
            width: TOUCH_TARGET,
            height: TOUCH_TARGET,
          }}
          crop={crop}
          pictureSize={shown}
          onDrag={(from, by) => {
            onChange(dragCorner(from, corner, by));
            onReshape();
          }}
        >
          <View style={styles.knob} />
        </CropHandle>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, backgroundColor: fills.black },
  picture: { position: 'absolute', inset: MARGIN },
  shade: { position: 'absolute', pointerEvents: 'none' },
  knob: {
    width: 18,
    height: 18,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: fills.ink,
    backgroundColor: fills.white,
  },
});
