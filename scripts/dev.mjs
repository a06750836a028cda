import { spawn } from 'node:child_process';
import { build } from './lib/build.mjs';
import { install } from './lib/install.mjs';
import { inRoot } from './lib/run.mjs';

await install();
await build(['console']);

const { PORT = '4000', HOST = '0.0.0.0' } = process.env;
const start = (args, options) => spawn(process.execPath, args, { cwd: inRoot(), ...options });

// A phone reaches this computer over the local network, so the server leaves loopback. Metro gets the keyboard.
const children = [
  start(['--watch', '--watch-preserve-output', '--import', 'tsx', 'server/src/cli/main.ts', 'demo'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, PORT, HOST },
  }),
  start(['mobile/scripts/dev.mjs', ...process.argv.slice(2)], { stdio: 'inherit' }),
];

const stopAll = () => children.forEach((child) => child.kill());
for (const child of children) child.on('exit', stopAll);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll);
