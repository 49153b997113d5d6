import type { Alarm } from '../alarms/alarm';
import { NONE_CARD } from './cards';
import type { Card } from './format';

/** A file's cards, each stored once. */
export class Deck {
  readonly cards: Card[] = [NONE_CARD];
  private readonly positions = new Map<string, number>();

  place(card: Card): number {
    const key = JSON.stringify(card);
    const position = this.positions.get(key) ?? this.cards.push(card) - 1;
    this.positions.set(key, position);
    return position;
  }

  /** Words an alarm's card once, however often it rings. */
  perAlarm(word: (alarm: Alarm) => Card): (alarm: Alarm) => number {
    const positions = new Map<Alarm, number>();
    return (alarm) => {
      const position = positions.get(alarm) ?? this.place(word(alarm));
      positions.set(alarm, position);
      return position;
    };
  }
}
