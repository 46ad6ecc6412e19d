// A photo or a sticker of a chat, small. If it does not load, a tap tries again.
import { Image } from 'expo-image';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePhotoSource } from '../hooks/usePhotoSource';
import { radius, space } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props extends Omit<ComponentProps<typeof Tappable>, 'children' | 'style'> {
  /** A media path. */
  path: string;
  /** The file on this phone, while the photo is queued. */
  localUri?: string | null;
  shape: 'message' | 'sticker' | 'tile';
}

export function ChatPhoto({ path, localUri, shape, ...tappableProps }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { source, hasFailed, onError, tryAgain } = usePhotoSource(path);
  const frame = [styles.frame, styles[shape]];
  const fill = { backgroundColor: palette.raised };

  if (hasFailed) {
    return (
      <Tappable
        aria-label={t('thread.photoFailed')}
        onPress={tryAgain}
        style={[frame, fill, styles.failed]}
      >
        <Icon name="refresh" tone="second" />
        {shape === 'message' && (
          <AppText variant="preview" tone="second" align="center">
            {t('thread.photoFailed')}
          </AppText>
        )}
      </Tappable>
    );
  }
  const isSticker = shape === 'sticker';
  return (
    <Tappable
      aria-label={t(isSticker ? 'inbox.kind.sticker' : 'inbox.kind.image')}
      {...tappableProps}
      style={[frame, !isSticker && fill]}
    >
      <Image
        testID="chat-photo"
        source={localUri ?? source}
        recyclingKey={path}
        contentFit={isSticker ? 'contain' : 'cover'}
        onError={localUri ? undefined : onError}
        style={styles.image}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  message: { width: '68%', aspectRatio: 4 / 3, borderRadius: radius.sheet },
  sticker: { width: 120, height: 120, borderRadius: radius.card },
  tile: { width: '100%', aspectRatio: 1, borderRadius: radius.card },
  image: { position: 'absolute', inset: 0 },
  failed: { alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
});
