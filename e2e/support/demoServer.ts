import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { inRoot } from '../../scripts/lib/run.mjs';

/** Demo data as first seeded. Copying it is far cheaper than seeding again. */
export const SEEDED_DIR = process.env.E2E_SEEDED_DIR ?? inRoot('.cache/seeded-demo');

/** The built command, or an installed package's. */
export const COMMAND = process.env.E2E_COMMAND ?? inRoot('dist/server/main.js');

/** A real `dental-member demo` process. It keeps its address and data through a stop and a start. */
export class DemoServer {
  readonly url: string;
  /** All that it has printed. */
  output = '';
  protected process?: ChildProcess;
  private starting?: { resolve: () => void; reject: (error: Error) => void };

  constructor(
    readonly port: number,
    readonly dataDir: string,
  ) {
    this.url = `http://localhost:${port}`;
  }

  get pid() {
    return this.process?.pid;
  }

  /** The demo prints its mail. */
  codesMailedTo(address: string) {
    const mails = [...this.output.matchAll(/E-mail to (\S+): .*\nYour code is (\d+)/g)];
    return mails.filter(([, to]) => to === address).map(([, , code]) => code);
  }

  /** `settings` are environment variables, for this run alone. */
  async start(settings: Record<string, string> = {}) {
    const env = { PATH: process.env.PATH, PORT: String(this.port), DATA_DIR: this.dataDir, ...settings };
    if (this.launch(env)) await new Promise<void>((resolve, reject) => (this.starting = { resolve, reject }));
  }

  /** False if it serves already. */
  protected launch(env: NodeJS.ProcessEnv) {
    return !this.process && Boolean(this.follow(spawn(process.execPath, [COMMAND, 'demo'], { env })));
  }

  protected follow(child: ChildProcess) {
    child.stderr?.on('data', (text) => (this.output += text));
    child.stdout?.on('data', (text) => {
      this.output += text;
      if (String(text).includes('/console')) this.starting?.resolve();
    });
    child.on('close', () => {
      this.process = undefined;
      this.starting?.reject(new Error(`The server ended:\n${this.output}`));
    });
    return (this.process = child);
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM') {
    if (!this.process) return;
    const closed = once(this.process, 'close');
    this.process.kill(signal);
    await closed;
  }

  async restart(settings?: Record<string, string>) {
    await this.stop();
    await this.start(settings);
  }

  /** Back to the demo's first state. Every sign-in ends. */
  async reset() {
    await this.stop();
    fs.rmSync(this.dataDir, { recursive: true, force: true });
    this.output = '';
    fs.cpSync(SEEDED_DIR, this.dataDir, { recursive: true });
    await this.start();
  }

  async remove() {
    await this.stop('SIGKILL');
    fs.rmSync(this.dataDir, { recursive: true, force: true });
  }
}
