// Photos in rows of three: to look at, or to tick.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '../theme/metrics';
import { fills } from '../theme/palette';
import { ChatPhoto } from './ChatPhoto';
import { Icon } from './Icon';
import { MessagePhoto } from './MessagePhoto';

interface Props {
  /** Media paths. */
  paths: string[];
}

interface PickerProps extends Props {
  picked: string[];
  onChange: (picked: string[]) => void;
}

export function PhotoTiles({ paths }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {paths.map((path) => (
        <View key={path} style={styles.cell}>
          <MessagePhoto path={path} shape="tile" />
        </View>
      ))}
    </View>
  );
}

export function PhotoTilePicker({ paths, picked, onChange }: PickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {paths.map((path, index) => {
        const isPicked = picked.includes(path);
        return (
          <View key={path} style={styles.cell}>
            <ChatPhoto
              path={path}
              shape="tile"
              role="checkbox"
              aria-checked={isPicked}
              aria-label={t('outcome.form.photo', { position: index + 1 })}
              onPress={() =>
                onChange(isPicked ? picked.filter((other) => other !== path) : [...picked, path])
              }
            />
            <View style={styles.tick}>
              <Icon
                name={isPicked ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={fills.white}
              />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -space.xs,
  },
  cell: { width: '33.33%', padding: space.xs },
  tick: {
    position: 'absolute',
    top: space.sm,
    end: space.sm,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: fills.backdrop,
    pointerEvents: 'none',
  },
});
