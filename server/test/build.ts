import { build } from '../../scripts/lib/build.mjs';

/** Some tests run the server as operators do: the bundle, in a process of its own. */
export const setup = () => build(['server']);
