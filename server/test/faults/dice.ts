import { createHash } from 'node:crypto';

/** Choices that depend on `names` alone, so that one actor's timing never shifts another's. */
export function diceOf(...names) {
  let throws = 0;
  const fraction = () =>
    createHash('sha256').update(`${names}:${throws++}`).digest().readUInt32BE() / 2 ** 32;
  return {
    chance: (odds) => fraction() < odds,
    between: (least, most) => least + Math.floor(fraction() * (most - least + 1)),
    pick: (choices) => choices[Math.floor(fraction() * choices.length)],
  };
}
