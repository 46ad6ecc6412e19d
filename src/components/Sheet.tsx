// A bottom sheet. It rises above the keyboard, scrolls when tall, and closes on Android's back.
import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../hooks/useBackButton';
import { MOTION_MS, radius, space } from '../theme/metrics';
import { fills } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { PersonText } from './PersonText';

interface PanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view under the scrolling part, as a form's button should. */
  footer?: ReactNode;
}

export function Sheet({
  visible,
  ...panelProps
}: PanelProps & { visible: boolean }): ReactElement | null {
  useLayoutEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  if (!visible) return null;
  return (
    <Overlay>
      <Panel {...panelProps} />
    </Overlay>
  );
}

function Panel({ title, onClose, children, footer }: PanelProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useBackButton(onClose, useIsFocused());

  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_MS)}
      exiting={FadeOut.duration(MOTION_MS)}
      onAccessibilityEscape={onClose}
      style={styles.backdrop}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          aria-hidden
          accessible={false}
          onPress={onClose}
          style={[styles.fill, { minHeight: insets.top + space.xl }]}
        />
        <Animated.View
          role="dialog"
          entering={SlideInDown.duration(MOTION_MS)}
          style={[styles.panel, { backgroundColor: palette.page, paddingBottom: insets.bottom }]}
        >
          <View style={[styles.head, { borderColor: palette.border }]}>
            <PersonText
              role="heading"
              variant="sheetTitle"
              align="start"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </PersonText>
            <IconButton icon="close" size={24} label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          {footer !== undefined && <View style={[styles.body, styles.footer]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: fills.backdrop },
  fill: { flex: 1 },
  panel: { flexShrink: 1, borderTopStartRadius: radius.sheet, borderTopEndRadius: radius.sheet },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 20,
    paddingEnd: 10,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
  },
  title: { flex: 1, marginVertical: space.xs },
  body: { paddingHorizontal: 20, paddingBottom: space.lg },
  footer: { gap: space.sm },
});
