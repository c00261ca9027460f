import { toUnixSeconds } from '../clock';
import type { LogRow } from '../history';
import { familyOf, isIncremental } from '../intervals';
import { logText } from '../logText';
import { type Fields, flag, toIds, toInt } from '../wire';
import { type Call, Crash, REFUSED } from './call';
import { clientList, idAndName } from './clientList';

const PAGE_SIZE = 50;
/** A longer filter passes SQLite's expression depth, which is fatal. */
const MAX_FILTER_IDS = 995;

const listRow = ({ id, run, errors, warnings }: LogRow): Fields => ({
  errors,
  id,
  image: Number(familyOf(run.kind) === 'image'),
  incremental: Number(isIncremental(run.kind) && run.outcome !== 'restore'),
  name: run.client.name,
  restore: Number(run.outcome === 'restore'),
  resumed: Number(run.resumed),
  time: toUnixSeconds(run.endedAt),
  warnings,
});

/** The filter is not checked against the account's rights. */
function page({ world }: Call, filter: string, level: number): Fields[] {
  const ids = toIds(filter);
  if (ids.length > MAX_FILTER_IDS) {
    throw new Crash(`A log filter of ${ids.length} ids`);
  }
  const wanted = new Set(ids);
  const rows = world.history.rows();
  const found: LogRow[] = [];
  for (let at = rows.length - 1; at >= 0 && found.length < PAGE_SIZE; at--) {
    const row = rows[at];
    if (
      row &&
      (level !== 2 || row.errors > 0) &&
      (level !== 1 || row.errors + row.warnings > 0) &&
      (ids.length === 0 || wanted.has(row.run.client.id))
    ) {
      found.push(row);
    }
  }
  return found.map(listRow);
}

function oneLog({ world, rights }: Call, id: number): Fields | undefined {
  const row = world.history.rows().findLast(candidate => candidate.id === id);
  if (!row || !rights.covering('logs')(row.run.client.id)) {
    return undefined;
  }
  return {
    clientname: row.run.client.name,
    data: row.text ?? logText(row.run),
    time: toUnixSeconds(row.run.endedAt),
  };
}

export function logs(call: Call): Fields {
  const { world, params, rights } = call;
  if (rights.none('logs')) {
    return REFUSED;
  }
  const seesAll = rights.all('logs');
  const filter = params.filter || (seesAll ? '' : rights.text('logs'));
  const common = {
    all_clients: flag(seesAll),
    clients: clientList(call, 'with logs', 'logs', clients =>
      clients.filter(client => world.history.hasLogs(client)).map(idAndName),
    ),
    filter,
    has_user: call.session?.username !== undefined,
    log_right_clients: clientList(call, 'log right', 'logs'),
  };
  if (params.logid) {
    return { ...common, log: oneLog(call, toInt(params.logid)) };
  }
  const level = params.ll ? toInt(params.ll) : 2;
  return {
    ...common,
    HAS_MAIL_START: '',
    HAS_MAIL_STOP: '',
    can_report_script_edit: flag(rights.all('all')),
    ll: level,
    logs: page(call, filter, level),
    report_loglevel: '',
    report_mail: '',
    report_sendonly: '',
  };
}
