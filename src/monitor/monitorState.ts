import type { Client } from '../types/client';
import type { Job } from '../types/job';
import type { Problem } from '../types/problem';
import type { Rights, ServerFacts } from '../types/server';
import { NO_FACTS } from './clients/ledger';

/** One server as the screens and the background check see it. */
export interface MonitorState {
  /** Sorted. Null until a status has been read, now or in an earlier run. */
  clients: readonly Client[] | null;
  facts: ServerFacts;
  fetchedAt: number;
  /** Why the last status could not be read, and how many in a row could not. */
  problem: Problem | null;
  misses: number;
  /** When the status request that is now under way was made. */
  askingSince: number | null;
  /** Why the logs could not be read, although the status could. */
  logsProblem: Problem | null;
  logsReadAt: number;
  /** The last snapshot could not be stored. */
  unsaved: boolean;
  rights: Rights | null;
  /** The login does not tell this right, so it is true until a start is refused. */
  mayStart: boolean;
  jobs: readonly Job[];
  /** When polling last began. */
  watchedSince: number;
}

export const INITIAL_MONITOR_STATE: MonitorState = {
  clients: null,
  facts: NO_FACTS,
  fetchedAt: 0,
  problem: null,
  misses: 0,
  askingSince: null,
  logsProblem: null,
  logsReadAt: 0,
  unsaved: false,
  rights: null,
  mayStart: true,
  jobs: [],
  watchedSince: 0,
};
