// A phone runs one copy of the app, where a browser may have several tabs of it.

export { secrets as tabSecrets } from './secrets';

export const onOtherTabWrite = (_listener: () => void) => () => {};
