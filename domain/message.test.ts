import { aMessage, minutesAfter, NOW } from '../test/support/builders';
import { addMs } from './durations';
import { inThreadOrder } from './message';

const order = (...messages) => inThreadOrder(messages).map(({ id }) => id);

it('puts an answer after the reply that it followed within the same second', () => {
  const reply = aMessage({ id: 'reply', author: 'agent', sentAt: addMs(NOW, 400) });
  const answer = aMessage({ id: 'answer', sentAt: NOW, receivedAt: addMs(NOW, 900) });

  expect(order(answer, reply)).toEqual(['reply', 'answer']);
});

it('puts a message that reached us late at the time it was sent', () => {
  const reply = aMessage({ id: 'reply', author: 'agent', sentAt: minutesAfter(NOW, 5) });
  const late = aMessage({ id: 'late', sentAt: NOW, receivedAt: minutesAfter(NOW, 360) });

  expect(order(reply, late)).toEqual(['late', 'reply']);
});

it('orders messages of one second by arrival', () => {
  const receivedAt = minutesAfter(NOW, 1);

  expect(
    order(
      aMessage({ id: 'b', arrival: 2, receivedAt }),
      aMessage({ id: 'a', arrival: 1, receivedAt }),
    ),
  ).toEqual(['a', 'b']);
});
