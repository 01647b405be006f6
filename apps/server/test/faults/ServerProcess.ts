import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { waitUntil } from './waitUntil';

export const BUILD_DIRECTORY = join(import.meta.dirname, '../../dist');

/** A child process that runs the production build. */
export class ServerProcess {
  /** Standard output and standard error. */
  log = '';
  /** Set while the process accepts requests. */
  origin;
  hasCrashed = false;
  private readonly child;
  private readonly closeEvent;

  constructor(readonly environment) {
    this.child = spawn(process.execPath, [join(BUILD_DIRECTORY, 'main.js')], { env: environment });
    this.closeEvent = once(this.child, 'close');
    this.child.on('close', () => (this.hasCrashed = !this.child.killed));
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => (this.log += text));
    }
  }

  assertNotCrashed() {
    if (this.hasCrashed) {
      throw new Error(`Process exited with code ${this.child.exitCode}:\n${this.log.slice(-4000)}`);
    }
  }

  async waitForLogText(text) {
    await waitUntil(() => {
      this.assertNotCrashed();
      return this.log.includes(text);
    });
  }

  async waitUntilStarted() {
    await this.waitForLogText('"msg":"Started"');
    this.origin = /Server listening at (http:[^"]+)/.exec(this.log)?.[1];
  }

  /** Resolves to the exit code, or to `null` when the signal ended the process. */
  async stop(signal) {
    this.origin = undefined;
    this.child.kill(signal);
    const [exitCode] = await this.closeEvent;
    return exitCode;
  }
}
