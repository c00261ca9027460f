import type { Client } from './client';
import { type Clock, toUnixSeconds } from './clock';
import type { Line } from './logText';

const RING_SIZE = 20;

export interface LiveLine {
  id: number;
  time: number;
  loglevel: number;
  msg: string;
  logId: number;
}

interface Ring {
  slots: LiveLine[];
  written: number;
}

/** The last lines of each client, held in memory only. */
export class LiveLog {
  private readonly rings = new Map<number, Ring>();
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  write(client: Client, lines: Line[], logId = 0, at = this.clock.now()): void {
    const ring = this.rings.get(client.id) ?? { slots: [], written: 0 };
    this.rings.set(client.id, ring);
    for (const [loglevel, msg] of lines) {
      const id = ++ring.written;
      const time = toUnixSeconds(at);
      ring.slots[(id - 1) % RING_SIZE] = { id, time, loglevel, msg, logId };
    }
  }

  /** By time only, so lines of one second come in slot order, not id order. */
  read(clientId: number): LiveLine[] | undefined {
    const slots = this.rings.get(clientId)?.slots;
    return slots?.slice().sort((a, b) => a.time - b.time);
  }

  forget(client: Client): void {
    this.rings.delete(client.id);
  }

  clear(): void {
    this.rings.clear();
  }
}
