import type { Message } from '../../api/generated';
import { listThreadRows, mergeMessages } from './threadRows';

const createMessage = (sequence: number, values: Partial<Message> = {}): Message => ({
  id: `id-${sequence}`,
  clientId: `client-${sequence}`,
  conversationId: 'c',
  sequence,
  senderId: 'me',
  body: 'Hello',
  card: null,
  createdAt: '2026-01-08T12:00:00',
  isRemoved: false,
  ...values,
});

const createPages = (...items: Message[]) => [{ items, nextCursor: null }];

test('a message that is both fetched and live appears once, in sequence order', () => {
  const liveMessages = [3, 2].map((sequence) => ({ message: createMessage(sequence), isStale: false }));
  const messages = mergeMessages(createPages(createMessage(2), createMessage(1)), liveMessages);
  expect(messages.map(({ sequence }) => sequence)).toEqual([3, 2, 1]);
});

test('a live message from before a gap waits for its page', () => {
  const messages = mergeMessages(createPages(createMessage(90)), [
    { message: createMessage(2), isStale: true },
  ]);
  expect(messages.map(({ sequence }) => sequence)).toEqual([90]);
});

test('the history replaces a message from an earlier connection', () => {
  const pages = createPages(createMessage(1, { isRemoved: true }));
  expect(mergeMessages(pages, [{ message: createMessage(1), isStale: true }])).toMatchObject([
    { isRemoved: true },
  ]);
});

test('an outgoing message that the history has is not shown twice', () => {
  const message = createMessage(1);
  expect(listThreadRows([message], [{ ...message, card: null }], 'me')).toHaveLength(1);
});

test('the first message of each day is marked', () => {
  const messages = [
    createMessage(3),
    createMessage(2),
    createMessage(1, { createdAt: '2026-01-07T12:00:00' }),
  ];
  expect(listThreadRows(messages, [], 'me').map((row) => row.isFirstOfDay)).toEqual([false, true, true]);
});
