import type { CoreServices } from '../../src/services/core';
import { getMessageRepository } from '../../src/store/conversations/messageRepository';
import type { Conversation, Message, Session } from '../../src/store/conversations/schemas';
import { sessionBinding } from '../../src/store/conversations/sessionSlice';
import { conversationsBinding } from '../../src/store/conversations/slice';
import { writeRecords } from '../../src/store/persistence/recordStorage';

const TEXT = 'Which train should I take to reach the coast before noon on Saturday?';

/** Writes conversations of `messageCount` messages each to the storage of a stopped app. The first one is open. */
export async function writeMessageHistory(
  services: CoreServices,
  conversationCount: number,
  messageCount: number,
): Promise<void> {
  const now = services.clock.getNow();
  const times = { createdAt: now - messageCount, updatedAt: now };
  for (let conversationIndex = 0; conversationIndex < conversationCount; conversationIndex++) {
    const id = `conversation-${conversationIndex}`;
    const messages = Array.from({ length: messageCount }, (_, index): Message => ({
      ...times,
      id: `${id}-${index}`,
      conversationId: id,
      source: 'cloud',
      text: TEXT,
      createdAt: times.createdAt + index,
      ...(index % 2 === 0 ? { role: 'user' } : { role: 'assistant', result: { kind: 'answer', text: TEXT } }),
    }));
    const conversation: Conversation = { ...times, id, title: TEXT, preview: TEXT, pinned: false, lastMessageAt: now };
    await getMessageRepository(services).saveMessages(id, messages);
    await writeRecords(services, conversationsBinding.partition, [[id, conversation]], conversationsBinding);
  }
  const session: Session = { conversationId: 'conversation-0', lastActiveAt: now, draft: '' };
  await writeRecords(services, sessionBinding.partition, [[sessionBinding.name, session]], sessionBinding);
}
