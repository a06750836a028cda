import { setImmediate as endOfTurn } from 'node:timers/promises';

/** Those who ask in one turn of the event loop share one read. It starts after all have asked, so none gets old news. */
export function gathered<Ask, Answer>(read: (asks: Ask[]) => Promise<Answer>) {
  const asks: Ask[] = [];
  let answer: Promise<Answer>;
  return (ask: Ask) => {
    if (asks.push(ask) === 1) answer = endOfTurn().then(() => read(asks.splice(0)));
    return answer;
  };
}
