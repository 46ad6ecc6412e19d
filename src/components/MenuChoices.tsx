// The short lists in the conversation's sheet: labels, priorities and kinds of outcome.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Label } from '../../domain/company';
import { prioritySchema, type Conversation, type Priority } from '../../domain/conversation';
import { outcomeDetailsSchema } from '../../domain/outcome';
import { useConversationAction } from '../hooks/useConversationAction';
import { useCompany } from '../hooks/useWorkplace';
import type { Navigation } from '../navigation/routes';
import { Dot } from './Dot';
import { Icon } from './Icon';
import { SheetRow } from './SheetRow';
import { OUTCOME_ICONS, PRIORITY_FLAGS } from './subjectIcons';

interface Props {
  conversation: Conversation;
  onDone: () => void;
}

const OUTCOME_TYPES = outcomeDetailsSchema.options.map(({ shape }) => shape.type.value);

export function LabelChoices({ conversation }: Pick<Props, 'conversation'>): ReactElement[] {
  return useCompany().labels.map((label) => (
    <LabelChoice key={label.id} conversation={conversation} label={label} />
  ));
}

function LabelChoice({
  conversation,
  label,
}: {
  conversation: Conversation;
  label: Label;
}): ReactElement {
  const { act, isPending } = useConversationAction();
  const isApplied = conversation.labels.includes(label.id);
  const change = { conversationId: conversation.id, labelId: label.id, applied: !isApplied };
  return (
    <SheetRow
      label={label.name}
      leading={<Dot color={label.colour} />}
      selected={isApplied}
      disabled={isPending}
      onPress={() => void act({ action: 'setLabel', ...change })}
    />
  );
}

export function PriorityChoices({ conversation, onDone }: Props): ReactElement[] {
  const { t } = useTranslation();
  const { act, isPending } = useConversationAction();

  async function choose(priority: Priority): Promise<void> {
    const result = await act({ conversationId: conversation.id, action: 'setPriority', priority });
    if (result?.status === 'done') onDone();
  }

  return prioritySchema.options.map((priority) => (
    <SheetRow
      key={priority}
      label={t(`common.priority.${priority}`)}
      leading={<Icon {...PRIORITY_FLAGS[priority]} size={24} />}
      selected={priority === conversation.priority}
      disabled={isPending}
      onPress={() => void choose(priority)}
    />
  ));
}

export function OutcomeChoices({ conversation, onDone }: Props): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  return OUTCOME_TYPES.map((type) => (
    <SheetRow
      key={type}
      opensMore
      icon={OUTCOME_ICONS[type]}
      label={t(`outcome.type.${type}`)}
      onPress={() => {
        onDone();
        navigation.navigate('RecordOutcome', { conversationId: conversation.id, type });
      }}
    />
  ));
}
