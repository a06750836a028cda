// Loaded into a server before its own code. It notes each name that is synced, and fails once told to.
import fs from 'node:fs';

const names = new Map();
const { openSync, fsyncSync } = fs;
const { open } = fs.promises;
let isFailing = false;
process.on('SIGUSR2', () => {
  isFailing = true;
  console.log('the disk fails');
});

const tell = (name) => fs.appendFileSync(process.env.SYNC_LOG, `${name}\n`);

fs.openSync = (name, ...rest) => {
  const descriptor = openSync(name, ...rest);
  names.set(descriptor, name);
  return descriptor;
};

fs.fsyncSync = (descriptor) => {
  if (isFailing) throw Object.assign(new Error('EIO: i/o error, fsync'), { code: 'EIO' });
  fsyncSync(descriptor);
  tell(names.get(descriptor));
};

fs.promises.open = async (name, ...rest) => {
  const handle = await open(name, ...rest);
  const sync = handle.sync.bind(handle);
  return Object.assign(handle, { sync: () => sync().then(() => tell(name)) });
};
