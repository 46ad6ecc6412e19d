import type { ReactElement } from 'react';

import { detectLanguage, directionOf } from '../../../../domain/language';
import type { Bubble } from '../../contract';
import { BubbleMedia } from './BubbleMedia';
import type { Draft } from './Composer';
import type { Send } from './useCustomerChat';

interface Props {
  bubble: Bubble;
  quoted: Bubble | undefined;
  send: Send;
  onDraft: (draft: Draft) => void;
}

function tapOn({ kind }: Bubble): 'list_reply' | 'template_button' | 'button_reply' {
  if (kind === 'list') return 'list_reply';
  return kind === 'template' ? 'template_button' : 'button_reply';
}

export function ChatBubble({ bubble, quoted, send, onDraft }: Props): ReactElement {
  const { id, from, text, reaction } = bubble;
  const isOwn = from === 'customer';
  const time = new Date(bubble.at).toLocaleTimeString('en-GB', { timeStyle: 'short' });
  const facts = [reaction, time, bubble.edited && 'Edited', isOwn && bubble.read && 'Read'];

  if (bubble.deleted) return <p className={`message ${from} second`}>You deleted this message</p>;
  return (
    <article className={`message ${from}`}>
      <div className="bubble">
        {quoted && (
          <p className="quote" dir="auto">
            {quoted.text || quoted.kind}
          </p>
        )}
        <BubbleMedia bubble={bubble} />
        {text && <p dir={directionOf(detectLanguage(text) ?? 'en')}>{text}</p>}
      </div>
      <div className="pills">
        {bubble.choices?.map((choice) => (
          <button
            key={choice.id}
            className="pill"
            dir="auto"
            onClick={() =>
              send({ kind: tapOn(bubble), choiceId: choice.id, text: choice.title, quote: id })
            }
          >
            {choice.title}
          </button>
        ))}
      </div>
      <div className="links">
        <span>{facts.filter(Boolean).join(' · ')}</span>
        <button onClick={() => onDraft({ text: '', quoting: bubble })}>Reply</button>
        <button onClick={() => send({ kind: 'reaction', target: id, text: reaction ? '' : '👍' })}>
          {reaction ? 'Remove reaction' : 'React'}
        </button>
        {isOwn && bubble.kind === 'text' && (
          <button onClick={() => onDraft({ text, editing: bubble })}>Edit</button>
        )}
        {isOwn && <button onClick={() => send({ kind: 'delete', target: id })}>Delete</button>}
      </div>
    </article>
  );
}
