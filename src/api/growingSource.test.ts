import { growingSource } from './growingSource';

const message = (id: string, deliveryState = 'sent') => ({ id, deliveryState });

/** A page of two, from which `first` has just been pushed out. */
function aPageThatGrew() {
  const observers = new Map();
  const sourceOf = (key: string) => ({
    watch(observer) {
      observers.set(key, observer);
      return () => observers.delete(key);
    },
  });
  const send = (key: string, data: unknown) => observers.get(key).onData(data, true, 0);
  const onData = jest.fn();
  const stop = growingSource(sourceOf('page'), sourceOf).watch({ onData });
  send('page', [message('second'), message('first')]);
  send('page', [message('third'), message('second')]);
  return { observers, send, stop, shown: () => onData.mock.lastCall[0] };
}

it('keeps a message that a new one pushed out', () => {
  expect(aPageThatGrew().shown()).toEqual([message('third'), message('second'), message('first')]);
});

it('shows that a pushed-out message has failed since', () => {
  const { send, shown } = aPageThatGrew();

  send('first', message('first', 'failed'));

  expect(shown().at(-1)).toEqual(message('first', 'failed'));
});

it('reports nothing new while a pushed-out message is unchanged', () => {
  const { send, shown } = aPageThatGrew();
  const before = shown();

  send('first', message('first'));

  expect(shown()).toBe(before);
});

it('starts afresh when a whole page comes at once', () => {
  const { send, shown } = aPageThatGrew();

  send('page', [message('ninth'), message('eighth')]);

  expect(shown()).toEqual([message('ninth'), message('eighth')]);
});

it('leaves no listener behind', () => {
  const { observers, stop } = aPageThatGrew();

  stop();

  expect(observers.size).toBe(0);
});
