import type { ReactElement } from 'react';

import type { Bubble } from '../../contract';
import type { Send } from './useCustomerChat';

export interface Draft {
  text: string;
  quoting?: Bubble;
  editing?: Bubble;
}

export const EMPTY_DRAFT: Draft = { text: '' };

const READY_LINES = ['Can I talk to a person?', 'Book a service', 'كم سعر الباترول؟'];

interface Props {
  draft: Draft;
  onDraft: (draft: Draft) => void;
  send: Send;
  isSending: boolean;
}

export function Composer({ draft, onDraft, send, isSending }: Props): ReactElement {
  const { text, quoting, editing } = draft;
  const subject = quoting ?? editing;
  const clear = (): void => onDraft(EMPTY_DRAFT);

  function sendDraft(): void {
    send(
      editing
        ? { kind: 'edit', target: editing.id, text }
        : { kind: 'text', text, quote: quoting?.id },
      {
        onSuccess: clear,
      },
    );
  }

  return (
    <>
      <div className="pills">
        {READY_LINES.map((line) => (
          <button
            key={line}
            className="pill"
            dir="auto"
            onClick={() => send({ kind: 'text', text: line })}
          >
            {line}
          </button>
        ))}
      </div>
      {subject && (
        <div className="quote links">
          <span>
            {editing ? 'Editing' : 'Replying to'} <bdi>{subject.text || subject.kind}</bdi>
          </span>
          <button onClick={clear}>Cancel</button>
        </div>
      )}
      <form className="composer" action={sendDraft}>
        <input
          key={subject?.id}
          autoFocus={subject !== undefined}
          aria-label="Message"
          placeholder="Write as the customer"
          dir="auto"
          value={text}
          onChange={({ target }) => onDraft({ ...draft, text: target.value })}
        />
        <button className="pill main" disabled={isSending || text.trim() === ''}>
          Send
        </button>
      </form>
    </>
  );
}
