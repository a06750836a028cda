import pLimit from 'p-limit';
import { useDraftsStore } from './store';

const oneAtATime = pLimit(1);

export const isUnsaved = (key: string) => useDraftsStore.getState().unsavedKeys.includes(key);

function record(key: string, hasFailed: boolean) {
  if (isUnsaved(key) === hasFailed) return;
  useDraftsStore.setState(({ unsavedKeys }) => ({
    unsavedKeys: hasFailed ? [...unsavedKeys, key] : unsavedKeys.filter((other) => other !== key),
  }));
}

/** Writes land in the order that they were asked for. One that fails is shown to the member, and never rejects. */
export const writeInOrder = (key: string, write: () => Promise<unknown>) =>
  oneAtATime(write).then(
    () => record(key, false),
    () => record(key, true),
  );

export const writesSettled = () => oneAtATime(() => undefined);
