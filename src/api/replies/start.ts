import type { Problem } from '../../types/problem';
import { isReply, listIn, readFlag, readText, type Reply } from './fields';

/** Null when the start was accepted. No server sends a message yet; one would be shown. */
export function readStartRefusal(reply: Reply): Problem | null {
  const [first] = 'error' in reply ? [] : listIn(reply, 'result');
  const result = isReply(first) ? first : null;
  if (readFlag(result?.start_ok)) {
    return null;
  }
  const message = readText(result?.message) ?? readText(reply.message);
  if (message) {
    return { kind: 'serverMessage', message };
  }
  return { kind: result ? 'clientNotReady' : 'mayNotStart' };
}
