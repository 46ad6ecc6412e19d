// A sample of each kind that WhatsApp delivers besides text.
import { useRef, useState, type ReactElement } from 'react';

import type { CustomerAct } from '../../contract';
import { newAddress, useCustomerStore } from './customerStore';
import type { Send } from './useCustomerChat';

const SAMPLES: Record<string, CustomerAct> = {
  Photo: { kind: 'image' },
  'Voice note': { kind: 'audio' },
  Video: { kind: 'video' },
  Document: { kind: 'document' },
  Sticker: { kind: 'sticker' },
  Location: { kind: 'location', latitude: 25.0805, longitude: 55.1403, text: 'Dubai Marina' },
  Contact: { kind: 'contact', text: 'Sami Karim', phone: '+971 50 000 0456' },
  Order: { kind: 'order', text: 'floor-mats' },
  Poll: { kind: 'poll' },
  Forwarded: { kind: 'text', text: 'Free servicing with every Patrol this month', forwarded: true },
  'From an advert': {
    kind: 'text',
    text: 'How much is the Patrol?',
    advert: 'The new Patrol is here',
  },
  'Stop offers': { kind: 'marketing', value: 'stop' },
  'Resume offers': { kind: 'marketing', value: 'resume' },
};

export function OtherKinds({ send }: { send: Send }): ReactElement {
  const picker = useRef<HTMLInputElement>(null);
  // Some kinds leave no bubble behind to show that they went.
  const [lastSent, setLastSent] = useState('');

  function changeNumber(): void {
    const address = newAddress();
    send(
      { kind: 'change_number', ...address },
      { onSuccess: () => useCustomerStore.setState(address) },
    );
  }

  return (
    <details>
      <summary>Send a photo, a voice note or another kind</summary>
      <div className="pills">
        {Object.entries(SAMPLES).map(([name, act]) => (
          <button
            key={name}
            className="pill"
            onClick={() => send(act, { onSuccess: () => setLastSent(name) })}
          >
            {name}
          </button>
        ))}
        <button className="pill" onClick={changeNumber}>
          Change number
        </button>
        <button className="pill" onClick={() => picker.current?.click()}>
          A file of yours…
        </button>
        <input
          ref={picker}
          type="file"
          hidden
          onChange={({ target }) => {
            for (const file of target.files ?? []) send(file);
            target.value = '';
          }}
        />
        <p className="second" role="status">
          {lastSent && `Sent: ${lastSent}`}
        </p>
      </div>
    </details>
  );
}
