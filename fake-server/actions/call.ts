import type { Rights } from '../accounts';
import type { Session } from '../sessions';
import type { Fields, Params } from '../wire';
import type { World } from '../world';

export interface Call {
  world: World;
  params: Params;
  address: string;
  session?: Session;
  rights: Rights;
  /** Lets a handler take its time, as the real one does. */
  wait(ms: number): Promise<void>;
}

/** JSON fields, or a body as is. */
export type Answer = Fields | string;

export type Handler = (call: Call) => Answer | Promise<Answer>;

export const EMPTY_BODY = '';

/** Means both "no such session" and "no right". */
export const REFUSED = { error: 1 };

/** Thrown by a handler where the real server's process would die. */
export class Crash extends Error {}
