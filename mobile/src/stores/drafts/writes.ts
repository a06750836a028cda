import { useDraftsStore } from './store';

let lastWrite = Promise.resolve();

/** Writes land in the order that they were asked for. One that fails is shown to the member, and never rejects. */
export function writeInOrder(key: string, write: () => Promise<unknown>) {
  const record = (hasFailed: boolean) => {
    const { unsavedKeys } = useDraftsStore.getState();
    if (unsavedKeys.includes(key) === hasFailed) return;
    useDraftsStore.setState({
      unsavedKeys: hasFailed ? [...unsavedKeys, key] : unsavedKeys.filter((other) => other !== key),
    });
  };
  lastWrite = lastWrite.then(write).then(
    () => record(false),
    () => record(true),
  );
  return lastWrite;
}

export const writesSettled = () => lastWrite;
