import { useDraftsStore } from './store';

let lastWrite = Promise.resolve();

export const isUnsaved = (key: string) => useDraftsStore.getState().unsavedKeys.includes(key);

function record(key: string, hasFailed: boolean) {
  if (isUnsaved(key) === hasFailed) return;
  useDraftsStore.setState(({ unsavedKeys }) => ({
    unsavedKeys: hasFailed ? [...unsavedKeys, key] : unsavedKeys.filter((other) => other !== key),
  }));
}

/** Writes land in the order that they were asked for. One that fails is shown to the member, and never rejects. */
export function writeInOrder(key: string, write: () => Promise<unknown>) {
  lastWrite = lastWrite.then(write).then(
    () => record(key, false),
    () => record(key, true),
  );
  return lastWrite;
}

export const writesSettled = () => lastWrite;
