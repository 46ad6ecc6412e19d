import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { chatKeyOf } from '../../domain/conversation';
import { mediaPath } from '../../domain/media';
import { saveFile } from '../../functions/src/media/store';
import { anOpenChat } from '../support/app/composer';
import { tap } from '../support/app/gestures';
import { arrives } from '../support/app/thread';
import { anAttachment, aSpeaker } from '../support/attachments';
import { live } from '../support/liveCompany';

const PHOTO = { attachment: anAttachment({ kind: 'image', mimeType: 'image/jpeg' }) };
const VOICE_NOTE = {
  attachment: anAttachment({ kind: 'audio', mimeType: 'audio/wav', durationSec: 14 }),
};
const DOCUMENT = { attachment: anAttachment({ fileName: 'Registration.pdf', bytes: 182_000 }) };

async function aChatWith(message) {
  const attachments = {
    ...aSpeaker(),
    openFile: jest.fn(),
    openMap: jest.fn(),
    forgetAll: jest.fn(),
  };
  const open = await anOpenChat({}, { services: () => ({ attachments }) });
  const { id } = await arrives(open, message);
  const key = { ...chatKeyOf(open.chat), messageId: id };
  return { ...open, ...attachments, key, path: mediaPath(key, id) };
}

function photoSource() {
  return waitFor(() => {
    const [source] = screen.getByTestId('chat-photo').props.source;
    expect(source).toHaveProperty('headers');
    return source;
  });
}

describe('a photo', () => {
  it('is fetched from the media route with the user’s token', async () => {
    const { key } = await aChatWith(PHOTO);
    await saveFile(live, key, { bytes: Buffer.from('a car'), mimeType: 'image/jpeg' }, 'customer');

    const { uri, headers } = await photoSource();

    expect(await (await fetch(uri, { headers })).text()).toBe('a car');
  });

  it('is never fetched from an address that the message names', async () => {
    const { path } = await aChatWith({ imageUrl: 'https://elsewhere.example/car.jpg' });

    const { uri } = await photoSource();

    expect(uri).toMatch(new RegExp(`^http://127.0.0.1:\\d+/.*${path}$`));
  });

  it('opens full screen', async () => {
    await aChatWith(PHOTO);

    await tap('Photo');

    expect(await screen.findByLabelText('The photo, full screen')).toBeOnTheScreen();
  });

  it('can be tried again when it did not load', async () => {
    await aChatWith(PHOTO);
    await photoSource();
    await fireEvent(screen.getByTestId('chat-photo'), 'error', {
      nativeEvent: { error: 'No signal' },
    });

    await tap(/The photo did not load/);

    expect(screen.getByRole('button', { name: 'Photo' })).toBeOnTheScreen();
  });
});

describe('a voice note', () => {
  it('plays in the thread and shows how far it is', async () => {
    const { sounds } = await aChatWith(VOICE_NOTE);
    await screen.findByText('0:14');

    await tap('Play the voice note');
    await screen.findByRole('button', { name: 'Pause the voice note' });
    await act(() => sounds[0].report('playing', 5));

    expect(screen.getByText('0:05')).toBeOnTheScreen();
  });

  it('stops when the chat is left', async () => {
    const { sounds } = await aChatWith(VOICE_NOTE);
    await tap('Play the voice note');

    await tap('Back');

    await waitFor(() => expect(sounds[0].release).toHaveBeenCalled());
  });
});

describe('a document', () => {
  it('opens with a tap on its name', async () => {
    const { openFile, path } = await aChatWith(DOCUMENT);

    await tap(/Registration.pdf/);

    expect(openFile).toHaveBeenCalledWith({ path, ...DOCUMENT });
  });

  it('says so when it cannot be opened', async () => {
    const { openFile } = await aChatWith(DOCUMENT);
    openFile.mockRejectedValue(new Error('The download broke.'));

    await tap(/Registration.pdf/);

    expect(await screen.findByText('This could not be opened. Try again.')).toBeOnTheScreen();
  });
});

it('opens the map at a location', async () => {
  const place = { latitude: 25.14, longitude: 55.23, name: null, address: null };
  const { openMap } = await aChatWith({ place });

  await tap(/Open the map/);

  expect(openMap).toHaveBeenCalledWith(place);
});

it('shows the words that a customer quotes', async () => {
  const open = await aChatWith({ id: 'offer', author: 'agent', body: 'Is Sunday fine?' });

  await arrives(open, { body: 'Yes', quotedMessageId: 'offer' });

  await screen.findByText('Yes');
  expect(screen.getAllByText('Is Sunday fine?')).toHaveLength(2);
});

it.each([
  [
    'a file that is being copied',
    { attachment: anAttachment({ state: 'copying' }) },
    'On its way…',
  ],
  ['a file that is too large', { attachment: anAttachment({ state: 'too_large' }) }, /Over 16 MB/],
  [
    'a file that was lost',
    { attachment: anAttachment({ state: 'failed' }) },
    /could not be received/,
  ],
  ['a kind that cannot be shown', { unsupported: 'poll_creation' }, /poll creation/],
  ['a forwarded message', { body: 'Look', forwarded: true }, 'Forwarded'],
  ['an edited message', { body: 'Monday', editedAt: new Date() }, 'Edited'],
  ['a deleted message', { deletedAt: new Date() }, 'The customer deleted this message'],
  ['a reaction', { author: 'agent', body: 'Booked', reaction: '👍' }, '👍'],
  ['a quote from far back', { body: 'This one', quotedMessageId: 'old' }, 'An earlier message'],
])('marks %s', async (_, message, mark) => {
  await aChatWith(message);

  expect(await screen.findByText(mark)).toBeOnTheScreen();
});
