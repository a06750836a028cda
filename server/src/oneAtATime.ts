/** A queue: each piece of work starts once the one before it has ended, well or badly. */
export function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>) => {
    const turn = last.then(work);
    last = turn.catch(() => undefined);
    return turn;
  };
}
