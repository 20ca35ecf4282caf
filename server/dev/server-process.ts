import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';

const ENTRY_FILE = `${import.meta.dirname}/../src/main.js`;
const HEALTH_POLL_MS = 100;

/** The production entry point in a process of its own, so that it can be measured and killed. */
export class ServerProcess {
  readonly url: string;
  private child: ChildProcess | undefined;

  constructor(
    private readonly port: number,
    private readonly environment: Record<string, string>,
    /** Receives the server's log. */
    private readonly logDescriptor: number | 'ignore' = 'ignore',
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  async startProcess(): Promise<void> {
    const env = {
      ...process.env,
      MAIL_FROM: 'deckle@example.com',
      PUBLIC_URL: this.url,
      PORT: String(this.port),
      ...this.environment,
    };
    const child = spawn(process.execPath, [ENTRY_FILE], {env, stdio: ['ignore', this.logDescriptor, 'inherit']});
    this.child = child;
    while (!(await this.isHealthy())) {
      if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
      await sleep(HEALTH_POLL_MS);
    }
  }

  async stopProcess(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.child?.kill(signal)) await once(this.child, 'exit');
  }

  private isHealthy(): Promise<boolean> {
    return fetch(`${this.url}/health`).then(
      response => response.ok,
      () => false,
    );
  }
}
