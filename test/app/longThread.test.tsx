import { screen, waitFor } from '@testing-library/react-native';

import { chatKeyOf } from '../../domain/conversation';
import { paths } from '../../domain/paths';
import { THREAD_PAGE_SIZE } from '../../src/api/thread';
import * as rows from '../../src/views/threadRows';
import { anOpenChat } from '../support/app/composer';
import { tap } from '../support/app/gestures';
import { openChat } from '../support/app/inbox';
import { addLines, arrives, scrollThreadToTop } from '../support/app/thread';
import { hoursBefore } from '../support/builders';
import { live } from '../support/liveCompany';

const FIRST_MESSAGE = 'Can I talk to a person?';

async function aThreadThatGrewBy(lineCount: number) {
  const open = await anOpenChat();
  await addLines(open.chat, lineCount);
  await screen.findByRole('button', { name: 'Show earlier messages' });
  return open;
}

/** The list keeps its place as a page comes in above, so the reader scrolls on. */
function scrollUpTo(text: string) {
  return waitFor(async () => {
    await scrollThreadToTop();
    return screen.getByText(text);
  });
}

it('loads older messages as the reader scrolls up', async () => {
  await aThreadThatGrewBy(40);
  expect(screen.queryByText(FIRST_MESSAGE)).toBeNull();

  expect(await scrollUpTo(FIRST_MESSAGE)).toBeOnTheScreen();
});

it('joins its pages with no message missing or doubled', async () => {
  await aThreadThatGrewBy(70);
  // Only a screenful is drawn, so this counts the rows that the list is given.
  const derive = jest.spyOn(rows, 'threadRows');
  const lines = () => derive.mock.results.at(-1)?.value.filter(({ id }) => id.startsWith('line-'));

  await tap('Show earlier messages');
  await tap('Show earlier messages');

  await waitFor(() => expect(lines()).toHaveLength(70));
});

it('shows a message that arrives hours late, older than all that is loaded', async () => {
  const open = await anOpenChat();
  await addLines(open.chat, 40);
  await tap('Back');
  const receivedAt = new Date();
  await arrives(open, {
    body: 'Are you open?',
    arrival: 2,
    sentAt: hoursBefore(receivedAt, 6),
    receivedAt,
  });

  await openChat();

  expect(await screen.findByText('Are you open?')).toBeOnTheScreen();
  expect(screen.getByText(/Arrived late/)).toBeOnTheScreen();
});

it('shows the failure of a message that newer ones have pushed off the latest page', async () => {
  const open = await aThreadThatGrewBy(THREAD_PAGE_SIZE);
  await arrives(open, { body: 'Hello again', arrival: 2 });
  const oldest = live.db.collection(paths.messages(chatKeyOf(open.chat))).doc('line-0001');

  await oldest.update({ deliveryState: 'failed', failure: 'refused' });

  expect(await scrollUpTo('WhatsApp refused this message.')).toBeOnTheScreen();
});
