// The scrolling thread. It opens at the latest message, and stays there unless the reader leaves.
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { IconButton } from '../components/IconButton';
import { Pill } from '../components/Pill';
import { ThreadRow } from '../components/ThreadRow';
import type { OlderState } from '../hooks/usePages';
import { radius, space, TOUCH_TARGET } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import type { Row } from './threadRows';

interface Props {
  conversationId: string;
  rows: Row[];
  /** When the user last queued something here. That brings them back to the bottom. */
  lastQueuedMs: number;
  older: OlderState;
  onLoadOlder: () => void;
}

/** Within this part of a screen from the bottom, the list follows new messages. */
const FOLLOW_WITHIN = 0.25;

const CHAT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_WITHIN,
};

function isAwayFromBottom({
  contentSize,
  contentOffset,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return below > layoutMeasurement.height * FOLLOW_WITHIN;
}

export function ThreadView({
  conversationId,
  rows,
  lastQueuedMs,
  older,
  onLoadOlder,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const list = useRef<FlashListRef<Row>>(null);
  const [isAway, setAway] = useState(false);

  const shownQueuedMs = useRef(lastQueuedMs);
  useEffect(() => {
    if (lastQueuedMs <= shownQueuedMs.current) return;
    shownQueuedMs.current = lastQueuedMs;
    list.current?.scrollToEnd();
  }, [lastQueuedMs]);

  /** The keyboard and a growing composer take their room from the thread's top, not its end. */
  function stayAtBottom(): void {
    if (!isAway) list.current?.scrollToEnd({ animated: false });
  }

  const renderRow = useCallback<ListRenderItem<Row>>(
    ({ item }) => (
      <View style={styles.row}>
        <ThreadRow {...item} conversationId={conversationId} />
      </View>
    ),
    [conversationId],
  );

  const header = (
    <View style={styles.older}>
      {older === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} color={palette.faint} />
      )}
      {older === 'more' && <Pill label={t('thread.older')} onPress={onLoadOlder} />}
    </View>
  );

  return (
    <View onLayout={stayAtBottom} style={styles.thread}>
      <FlashList
        ref={list}
        testID="thread"
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        maintainVisibleContentPosition={CHAT_POSITION}
        onStartReached={onLoadOlder}
        ListHeaderComponent={older === 'none' ? null : header}
        onScroll={({ nativeEvent }) => setAway(isAwayFromBottom(nativeEvent))}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {isAway && (
        <View
          style={[styles.toLatest, { backgroundColor: palette.page, borderColor: palette.outline }]}
        >
          <IconButton
            icon="arrow-down"
            size={20}
            label={t('thread.toLatest')}
            onPress={() => list.current?.scrollToEnd({ animated: true })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
  row: { paddingHorizontal: space.lg, paddingVertical: 6 },
  older: { height: TOUCH_TARGET + space.lg, alignItems: 'center', justifyContent: 'center' },
  toLatest: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
  },
});
