// A list of conversations, each of which opens on a tap.
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Conversation } from '../../domain/conversation';
import { useOpenChat } from '../hooks/useOpenChat';
import { useIsUnread } from '../hooks/useUnread';
import { space } from '../theme/metrics';
import { ChatRow } from './ChatRow';

type Props = Omit<FlashListProps<Conversation>, 'renderItem'>;

/** By default the list follows its first row, and a more urgent chat would arrive out of sight. */
const FIXED_POSITION = { disabled: true };

const idOf = ({ id }: Conversation): string => id;

export function ChatList(listProps: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const isUnread = useIsUnread();
  const openChat = useOpenChat();
  return (
    <FlashList
      testID="chat-list"
      keyExtractor={idOf}
      renderItem={({ item }) => (
        <ChatRow conversation={item} isUnread={isUnread(item)} onOpen={openChat} />
      )}
      maintainVisibleContentPosition={FIXED_POSITION}
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: space.md,
        paddingBottom: insets.bottom + space.sm,
      }}
      {...listProps}
    />
  );
}
