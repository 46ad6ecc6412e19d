// The colleagues whom a lead can assign a chat to, one location at a time.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../../domain/conversation';
import { isAvailable } from '../../domain/user';
import { teamSource } from '../api/team';
import { useConversationAction } from '../hooks/useConversationAction';
import { useLive } from '../hooks/useLive';
import { useNow } from '../hooks/useNow';
import { useSession } from '../hooks/useSession';
import { useCompany, useServerInReach } from '../hooks/useWorkplace';
import { space } from '../theme/metrics';
import { Avatar } from './Avatar';
import { EmptyState, ErrorState, LoadingState } from './PageState';
import { Pill } from './Pill';
import { SheetRow } from './SheetRow';

interface Props {
  conversation: Conversation;
  onDone: () => void;
}

export function AssigneeChoices({ conversation, onDone }: Props): ReactElement {
  const { locations } = useCompany();
  const [locationId, setLocationId] = useState(conversation.locationId);
  return (
    <>
      {locations.length > 1 && (
        <View style={styles.locations}>
          {locations.map(({ id, name }) => (
            <Pill
              key={id}
              label={name}
              selected={id === locationId}
              onPress={() => setLocationId(id)}
              style={styles.location}
            />
          ))}
        </View>
      )}
      <Team conversation={conversation} locationId={locationId} onDone={onDone} />
    </>
  );
}

function Team({
  conversation,
  locationId,
  onDone,
}: Props & { locationId: string }): ReactElement | ReactElement[] {
  const { t } = useTranslation();
  const now = useNow();
  const { backend, tenantId } = useSession();
  const isServerInReach = useServerInReach();
  const { data: team, error, refresh } = useLive(teamSource(backend, tenantId, locationId));
  const { act, isPending } = useConversationAction();

  async function assign(assigneeId: string): Promise<void> {
    const result = await act({ conversationId: conversation.id, action: 'assign', assigneeId });
    if (result?.status === 'done') onDone();
  }

  if (!isServerInReach)
    return <EmptyState icon="cloud-offline-outline" message={t('common.needsConnection')} />;
  if (error) return <ErrorState onRetry={() => void refresh()} />;
  if (!team) return <LoadingState />;
  if (team.length === 0)
    return <EmptyState icon="people-outline" message={t('conversation.nobodyHere')} />;
  return team.map((colleague) => (
    <SheetRow
      key={colleague.id}
      label={colleague.displayName}
      leading={
        <View aria-hidden>
          <Avatar name={colleague.displayName} size={32} />
        </View>
      }
      detail={t(isAvailable(colleague, now) ? 'status.available' : 'status.away')}
      selected={colleague.id === conversation.assigneeId}
      disabled={isPending}
      onPress={() => void assign(colleague.id)}
    />
  ));
}

const styles = StyleSheet.create({
  locations: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: space.sm },
  location: { maxWidth: '100%' },
});
