import { fork } from 'node:child_process';
import { once } from 'node:events';
import { inRoot } from '../../scripts/lib/run.mjs';
import { DemoServer } from './demoServer';

const HOST = inRoot('e2e/support/warmHost.mjs');

/**
 * A stop closes the port and the database, but keeps the process: a new one spends more on compiling its code than
 * a file's tests spend on running it. A kill or a restart ends it.
 */
export class WarmDemoServer extends DemoServer {
  private isServing = false;

  protected override launch(env: NodeJS.ProcessEnv) {
    if (this.process && this.isServing) return false;
    const options = { env: { PATH: env.PATH }, execArgv: [], silent: true };
    (this.process ?? this.follow(fork(HOST, [inRoot('dist/server/listen.js')], options))).send(env);
    return (this.isServing = true);
  }

  override async stop(signal?: NodeJS.Signals) {
    if (signal) return super.stop(signal);
    if (!this.process || !this.isServing) return;
    this.isServing = false;
    this.process.send('stop');
    const ended = new AbortController();
    const events = ['message', 'close'].map((name) => once(this.process!, name, ended));
    await Promise.any(events).finally(() => ended.abort());
  }

  override async restart(settings?: Record<string, string>) {
    await this.stop();
    await this.stop('SIGTERM');
    await this.start(settings);
  }
}
