export const FORWARD_PATH = '/forward';

export interface TargetRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: string | null;
}

export interface TargetReply {
  status: number;
  headers: Record<string, string>;
  body: string;
}

/**
 * The target's reply travels inside a 200, or the browser would follow its
 * redirects and prompt on its 401s.
 */
export type Forwarded = { reply: TargetReply } | { failure: string };
