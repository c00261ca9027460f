import { setImmediate as nextTurn } from 'node:timers/promises';

// Nothing says that a server is holding a request, so silence has to. Counting
// event-loop turns as well as real time keeps a busy machine from faking it.
const SILENT_TURNS = 50;
const SILENT_SECONDS = 0.05;
// A reply that was just released needs these turns to cross the socket.
const RELEASE_TURNS = 3;

export interface Flight {
  abort(): void;
  /** Null until it connects. `process.uptime` is not on Jest's fake clock. */
  lastHeard: number | null;
  silentTurns: number;
}

export const flights = new Map<number, Flight>();

export function noteActivity(flight: Flight): void {
  flight.lastHeard = process.uptime();
  flight.silentTurns = 0;
}

function isHeld({ lastHeard, silentTurns }: Flight): boolean {
  return (
    lastHeard !== null &&
    silentTurns >= SILENT_TURNS &&
    process.uptime() - lastHeard >= SILENT_SECONDS
  );
}

export function isBusy(): boolean {
  return [...flights.values()].some(flight => !isHeld(flight));
}

/** Resolves when every request has ended or is being held by its server. */
export async function whenIdle(): Promise<void> {
  let calmTurns = 0;
  do {
    await nextTurn();
    flights.forEach(flight => flight.silentTurns++);
    calmTurns = isBusy() ? 0 : calmTurns + 1;
  } while (calmTurns < (flights.size > 0 ? RELEASE_TURNS : 1));
}
