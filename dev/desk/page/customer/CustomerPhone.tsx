// A customer's WhatsApp: who they are, their chat with a showroom, and all that they can send.
import { useState, type ReactElement } from 'react';

import type { DemoTenant } from '../../contract';
import { Card } from '../Card';
import { ChatBubble } from './ChatBubble';
import { Composer, EMPTY_DRAFT } from './Composer';
import { useCustomerStore } from './customerStore';
import { Identity } from './Identity';
import { OtherKinds } from './OtherKinds';
import { useCustomerChat } from './useCustomerChat';

export function CustomerPhone({ tenants }: { tenants: DemoTenant[] }): ReactElement {
  const saved = useCustomerStore();
  const firstNumberId = tenants[0]?.locations[0]?.phoneNumberId ?? '';
  const customer = { ...saved, phoneNumberId: saved.phoneNumberId || firstNumberId };
  const { bubbles, send, isSending, error } = useCustomerChat(customer);
  const [draft, setDraft] = useState(EMPTY_DRAFT);

  return (
    <Card title="WhatsApp customer" hint="What you send reaches the server as a signed webhook.">
      <Identity customer={customer} tenants={tenants} />
      <div className="chat" role="log" aria-label="Chat" tabIndex={0}>
        <div>
          {bubbles.length === 0 && (
            <p className="empty">No messages yet. Write one, or pick a line below.</p>
          )}
          {bubbles.map((bubble) => (
            <ChatBubble
              key={bubble.id}
              bubble={bubble}
              quoted={bubbles.find(({ id }) => id === bubble.quote)}
              send={send}
              onDraft={setDraft}
            />
          ))}
        </div>
      </div>
      {error && (
        <p className="problem" role="alert">
          {error.message}
        </p>
      )}
      <Composer draft={draft} onDraft={setDraft} send={send} isSending={isSending} />
      <OtherKinds send={send} />
    </Card>
  );
}
