// The parts of a row that follow the clock. Each ticks by itself, so the row is not drawn again.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../domain/conversation';
import { firstNameOf } from '../../domain/firstName';
import { isAvailable } from '../../domain/user';
import { isOverdue } from '../../domain/waiting';
import { useNow } from '../hooks/useNow';
import { useColleague, useLocation } from '../hooks/useWorkplace';
import { useFormat } from '../i18n/format';
import { AppText } from './AppText';
import { Chip } from './Chip';

interface Props {
  conversation: Conversation;
}

function useIsOverdue(conversation: Conversation, now: Date): boolean {
  const location = useLocation(conversation.locationId);
  return location !== undefined && isOverdue(conversation, location, now);
}

/** How long the customer has waited for a person, or else when the last message came. */
export function ChatTime({ conversation }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const isLate = useIsOverdue(conversation, now);
  const { state, waitingSince, lastMessageAt } = conversation;
  const isWithTeam = state === 'needs_human' || state === 'human';
  return (
    <AppText
      variant="caption"
      weight={isLate ? 'semibold' : 'regular'}
      tone={isLate ? 'danger' : 'faint'}
    >
      {isWithTeam && waitingSince
        ? t('inbox.waitingFor', {
            duration: format.duration(now.getTime() - waitingSince.getTime()),
          })
        : format.recent(lastMessageAt, now)}
    </AppText>
  );
}

/** Says that the reply is overdue, and whether the colleague who owes it is Away. */
export function OverdueChip({ conversation }: Props): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const isLate = useIsOverdue(conversation, now);
  const holder = useColleague(isLate ? conversation.assigneeId : null);
  if (!isLate) return null;
  return (
    <>
      <Chip label={t('inbox.scope.overdue')} tone="danger" />
      {holder && !isAvailable(holder, now) && (
        <Chip
          label={t('inbox.holderAway', { name: firstNameOf(holder.displayName) })}
          tone="danger"
        />
      )}
    </>
  );
}
