// Sends one message between two collectors through the API, for tests.
import type { TestCollector } from '../../../testing/fixtures.ts';
import type { Conversation, Message } from '../schemas.ts';

export async function createMessage(
  sender: TestCollector,
  recipient: TestCollector,
  body: string,
): Promise<Message> {
  const conversation = await sender.post<Conversation>('/conversations', { collectorId: recipient.id });
  return (await sender.post<Message>(`/conversations/${conversation.body.id}/messages`, { body })).body;
}
