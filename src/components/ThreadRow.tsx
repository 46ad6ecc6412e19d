// One row of a thread. Its props are stored documents, so it is drawn again only when they change.
import { memo, type ReactElement } from 'react';

import type { Row } from '../views/threadRows';
import { AgentMessage } from './AgentMessage';
import { CustomerMessage } from './CustomerMessage';
import { OutcomeCard } from './OutcomeCard';
import { PrivateNote } from './PrivateNote';
import { StaffReply } from './StaffReply';
import { DaySeparator, SystemLine } from './ThreadMarkers';

type Props = Row & { conversationId: string };

export const ThreadRow = memo(function ThreadRow(row: Props): ReactElement {
  switch (row.kind) {
    case 'day':
      return <DaySeparator midnightMs={row.midnightMs} />;
    case 'customer':
      return <CustomerMessage message={row.message} quoted={row.quoted} />;
    case 'agent':
      return <AgentMessage message={row.message} />;
    case 'staff':
      return <StaffReply conversationId={row.conversationId} reply={row.reply} />;
    case 'system':
      return <SystemLine message={row.message} />;
    case 'note':
      return <PrivateNote note={row.note} />;
    case 'outcome':
      return <OutcomeCard outcome={row.outcome} />;
  }
});
