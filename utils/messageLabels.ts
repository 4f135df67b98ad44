// The words that stand for a message and its card in a list.
import type { Message } from '../api/generated';

export type MessageCard = NonNullable<Message['card']>;

export function getCardTitle(card: MessageCard): string {
  switch (card.type) {
    case 'pin':
      return card.pin.name;
    case 'listing':
      return card.listing.pin.name;
    case 'trade':
      return 'Trade offer';
    case 'unavailable':
      return 'No longer available';
  }
}

export function summarizeMessage({ body, card }: Pick<Message, 'body' | 'card'>): string {
  return body || (card ? getCardTitle(card) : 'Message removed');
}
