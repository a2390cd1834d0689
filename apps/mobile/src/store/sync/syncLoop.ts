import { failureOf } from '@/services/failure';
import type { LiveUpdates } from '@/services/liveUpdates';
import type { Connection } from '../replica/statusSlice';
import type { Exchange } from './exchange';

const POLL_MS = 4000;
// A socket can die without a word, and a nudge can be lost between server processes.
const HEARTBEAT_MS = 60_000;

interface Parts {
  exchange: Exchange;
  live: LiveUpdates;
  onConnection(connection: Connection): void;
  onAccessLost(): void;
}

/** Runs one sync at a time: when asked, and by polling for as long as the socket is down. */
export class SyncLoop {
  private running?: Promise<void>;
  private wanted = false;
  private stopped = false;
  private call?: AbortController;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly parts: Parts) {}

  request(): Promise<void> {
    this.wanted = true;
    return (this.running ??= this.run());
  }

  /** Gives up on the call under way, which would otherwise hang on a network that has gone. */
  interrupt(): void {
    this.call?.abort();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
    this.interrupt();
    this.parts.live.close();
  }

  private async run(): Promise<void> {
    clearTimeout(this.timer);
    let succeeded: boolean;
    do {
      this.wanted = false;
      succeeded = await this.attempt();
    } while (this.wanted && !this.stopped);

    this.running = undefined;
    const delay = succeeded && this.parts.live.isConnected() ? HEARTBEAT_MS : POLL_MS;
    if (!this.stopped) this.timer = setTimeout(() => void this.request(), delay);
  }

  private async attempt(): Promise<boolean> {
    const { exchange, live, onConnection, onAccessLost } = this.parts;
    if (this.stopped) return false;
    this.call = new AbortController();
    try {
      if (await exchange.run(this.call.signal)) this.wanted = true;
    } catch (error) {
      const { code } = failureOf(error);
      if (code === 'no_access') onAccessLost();
      onConnection(code === 'unreachable' ? 'offline' : 'trouble');
      return false;
    }
    onConnection('online');
    if (!this.stopped) live.connect();
    return true;
  }
}
