import { SECOND, toUnixSeconds } from '../clock';
import { INFO } from '../logText';
import { type Fields, toInt } from '../wire';
import type { Call } from './call';

const LONG_POLL = 10 * SECOND;
const LOOK_EVERY = SECOND / 2;

function matchingLines({ world, params }: Call): Fields[] {
  const lines = world.liveLog.read(toInt(params.clientid));
  if (!lines) {
    const time = toUnixSeconds(world.clock.now());
    const filler = { id: 0, loglevel: INFO, msg: 'No log entries yet', time };
    return params.lastid ? [] : [filler];
  }
  const logId = toInt(params.logid);
  return lines
    .filter(line => line.id > toInt(params.lastid))
    .filter(line => logId === 0 || line.logId === logId)
    .map(({ id, loglevel, msg, time }) => ({ id, loglevel, msg, time }));
}

export async function livelog(call: Call): Promise<Fields> {
  if (!call.rights.covering('logs')(toInt(call.params.clientid))) {
    return { logdata: [] };
  }
  let logdata = matchingLines(call);
  for (let ms = 0; logdata.length === 0 && ms < LONG_POLL; ms += LOOK_EVERY) {
    await call.wait(LOOK_EVERY);
    logdata = matchingLines(call);
  }
  return { logdata };
}
