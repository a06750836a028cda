import { build } from '../../scripts/lib/build.mjs';
import { newName, removeRunsStorage } from './storage';

export async function setup() {
  process.env.TEST_RUN = newName();
  // Some tests run the server as operators do: the bundle, in a process of its own.
  await build(['server']);
}

export const teardown = removeRunsStorage;
