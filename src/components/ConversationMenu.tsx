// The conversation's sheet of actions, and the sheets that it leads to.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../domain/conversation';
import { holds } from '../../domain/ownership';
import { leadsTeam } from '../../domain/user';
import { mayReachOut } from '../../domain/waiting';
import { useCall } from '../hooks/useCall';
import { useConversationAction } from '../hooks/useConversationAction';
import { useCompany, useMe } from '../hooks/useWorkplace';
import { customerNameOf } from '../i18n/customerName';
import { AssigneeChoices } from './AssigneeChoices';
import { LabelChoices, OutcomeChoices, PriorityChoices } from './MenuChoices';
import { Sheet } from './Sheet';
import { SheetRow } from './SheetRow';

export type MenuPage = 'actions' | 'labels' | 'priority' | 'assign' | 'recordOutcome';

interface Props {
  conversation: Conversation;
  /** Null while it is closed. */
  page: MenuPage | null;
  onPageChange: (page: MenuPage | null) => void;
}

export function ConversationMenu({ conversation, page, onPageChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (page === null) return null;
  const close = (): void => onPageChange(null);
  const title =
    page === 'actions' ? customerNameOf(conversation, t) : t(`conversation.menu.${page}`);
  return (
    <Sheet visible title={title} onClose={close}>
      {page === 'actions' && <Actions conversation={conversation} onPageChange={onPageChange} />}
      {page === 'labels' && <LabelChoices conversation={conversation} />}
      {page === 'priority' && <PriorityChoices conversation={conversation} onDone={close} />}
      {page === 'assign' && <AssigneeChoices conversation={conversation} onDone={close} />}
      {page === 'recordOutcome' && <OutcomeChoices conversation={conversation} onDone={close} />}
    </Sheet>
  );
}

function Actions({ conversation, onPageChange }: Omit<Props, 'page'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { labels } = useCompany();
  const { act } = useConversationAction();
  const { id: conversationId, state, priority, assigneeId, assigneeName } = conversation;
  // A message that arrives behind the sheet has not been seen, and must not be dismissed.
  const [arrivals] = useState(conversation.arrivals);
  const call = useCall(conversationId);
  const isHolder = holds(conversation, me.id);
  const appliedLabels = labels.filter(({ id }) => conversation.labels.includes(id));

  function closeAnd(action: () => Promise<unknown>): () => void {
    return () => {
      onPageChange(null);
      void action();
    };
  }

  return (
    <>
      {labels.length > 0 && (
        <SheetRow
          opensMore
          icon="pricetag-outline"
          label={t('conversation.menu.labels')}
          detail={appliedLabels.map(({ name }) => name).join(' · ')}
          onPress={() => onPageChange('labels')}
        />
      )}
      <SheetRow
        opensMore
        icon="flag-outline"
        label={t('conversation.menu.priority')}
        detail={t(`common.priority.${priority}`)}
        onPress={() => onPageChange('priority')}
      />
      {leadsTeam(me) && state !== 'closed' && (
        <SheetRow
          opensMore
          icon="person-outline"
          label={t('conversation.menu.assign')}
          detail={assigneeName ?? t('conversation.menu.unassigned')}
          onPress={() => onPageChange('assign')}
        />
      )}
      {isHolder && (
        <SheetRow
          opensMore
          icon="clipboard-outline"
          label={t('conversation.menu.recordOutcome')}
          onPress={() => onPageChange('recordOutcome')}
        />
      )}
      {conversation.hasPhone && mayReachOut(conversation, me.id) && (
        <SheetRow
          icon="call-outline"
          label={t('conversation.menu.call')}
          onPress={closeAnd(call)}
        />
      )}
      {isHolder && conversation.waitingSince !== null && (
        <SheetRow
          icon="checkmark-done-outline"
          label={t('conversation.menu.needsNoReply')}
          onPress={closeAnd(() => act({ conversationId, action: 'dismissWait', arrivals }))}
        />
      )}
      {assigneeId !== null && (assigneeId === me.id || leadsTeam(me)) && (
        <SheetRow
          icon="people-outline"
          label={t('conversation.menu.returnToTeam')}
          onPress={closeAnd(() => act({ conversationId, action: 'returnToTeam' }))}
        />
      )}
    </>
  );
}
