import type { Alert, AlertCursor, ClientMark } from '../types/alert';
import type { Client, Failure } from '../types/client';
import type { Family, LogMark } from '../types/log';
import type { ServerFault } from '../types/server';
import { describeFailure, healthReason } from './clientWords';
import { capitalise } from './format';
import { FAMILIES, lastSuccessOf } from './kinds';
import { FAULT_WORDS } from './problemWords';

/** One server as a check finds it. */
export interface FleetView {
  clients: readonly Client[];
  faults: readonly ServerFault[];
  newestErrorRow: LogMark;
  /** Failures since the last check that a success has already replaced, by client id. */
  recovered: ReadonlyMap<number, Failure>;
  /** On the server's clock. */
  now: number;
}

export const serverAlert = (
  key: string,
  title: string,
  body: string,
): Alert => ({
  key,
  topic: 'server',
  subject: title,
  title,
  body,
});

const failureOf = (
  client: Client,
  family: Family,
  view: FleetView,
): Failure | null => {
  const recovered = view.recovered.get(client.report.id ?? 0);
  return (
    client[family].failure ?? (recovered?.family === family ? recovered : null)
  );
};

function markClient(
  client: Client,
  before: ClientMark | undefined,
  view: FleetView,
): ClientMark {
  const { report } = client;
  const success = (family: Family): number =>
    lastSuccessOf(report, family) ?? before?.lastSuccess[family] ?? 0;
  const failure = (family: Family): number =>
    Math.max(
      failureOf(client, family, view)?.time ?? 0,
      before?.lastFailure[family] ?? 0,
    );
  return {
    id: report.id ?? 0,
    name: report.name,
    online: report.online,
    // A failure hides staleness without ending it.
    stale:
      client.health === 'stale' ||
      (client.health === 'failed' && before?.stale === true),
    blocked:
      report.obstacle !== null ||
      client.file.failure?.source === 'noBackupPaths' ||
      (report.noBackupPaths && before?.blocked === true),
    lastSuccess: { file: success('file'), image: success('image') },
    lastFailure: { file: failure('file'), image: failure('image') },
  };
}

function clientAlerts(
  client: Client,
  before: ClientMark,
  after: ClientMark,
  cursor: AlertCursor,
  view: FleetView,
): Alert[] {
  const { name, id } = after;
  const alerts: Alert[] = [];
  const add = (
    topic: Alert['topic'],
    event: string,
    title: string,
    body: string,
  ): void => {
    alerts.push({
      key: `${topic}/${id}/${event}`,
      topic,
      subject: name,
      title,
      body,
    });
  };

  for (const family of FAMILIES) {
    const failure = failureOf(client, family, view);
    const oldUpTo =
      cursor.oldUpTo[failure?.source === 'log' ? 'log' : 'liveLog'];
    if (
      failure?.time &&
      failure.time > Math.max(before.lastFailure[family], oldUpTo)
    ) {
      const sequel = client[family].failure
        ? ''
        : ' (a later backup succeeded)';
      add(
        'failed',
        `${family}/${failure.time}`,
        `${name}: backup failed`,
        describeFailure(failure) + sequel,
      );
    }
    if (after.lastSuccess[family] > before.lastSuccess[family]) {
      const result = client[family].issues
        ? 'completed with issues'
        : 'succeeded';
      add(
        'completed',
        `${family}/${after.lastSuccess[family]}`,
        `${name}: backup completed`,
        `${capitalise(family)} backup ${result}`,
      );
    }
  }
  if (
    after.blocked &&
    !before.blocked &&
    !alerts.some(({ topic }) => topic === 'failed')
  ) {
    add(
      'failed',
      `blocked/${view.now}`,
      `${name}: backups are failing`,
      healthReason(client),
    );
  }
  if (after.stale && !before.stale) {
    const { file, image } = after.lastSuccess;
    add('stale', `${file}/${image}`, `${name} is stale`, healthReason(client));
  }
  if (after.online !== before.online) {
    const topic = after.online ? 'online' : 'offline';
    const body = after.online
      ? 'It is connected again'
      : 'It cannot be backed up until it is back';
    add(topic, String(view.now), `${name} is ${topic}`, body);
  }
  return alerts;
}

/** A client that is new since the last check has nothing to be compared with. */
const firstMark = (mark: ClientMark): ClientMark => ({
  ...mark,
  blocked: false,
  lastSuccess: { file: 0, image: 0 },
  lastFailure: { file: 0, image: 0 },
});

/** What changed since the cursor. The first check only sets it. */
export function findAlerts(
  cursor: AlertCursor | null,
  view: FleetView,
): { cursor: AlertCursor; alerts: Alert[] } {
  const clients = view.clients.filter(({ report }) => report.id !== null);
  const marks = new Map(cursor?.clients.map(mark => [mark.id, mark]));
  const wereOnline = cursor?.clients.filter(mark => mark.online).length ?? 0;
  // Every client reads offline for a while after the server restarts.
  const allOffline =
    wereOnline > 1 && !clients.some(({ report }) => report.online);
  const alerts: Alert[] = [];

  const nextMarks = clients.map(client => {
    const stored = marks.get(client.report.id ?? 0);
    const before = stored?.name === client.report.name ? stored : undefined;
    const after = markClient(client, before, view);
    if (allOffline && before) {
      after.online = before.online;
    }
    if (cursor && !client.report.markedForRemoval) {
      alerts.push(
        ...clientAlerts(
          client,
          before ?? firstMark(after),
          after,
          cursor,
          view,
        ),
      );
    }
    return after;
  });

  if (cursor && allOffline && !cursor.allOffline) {
    alerts.push(
      serverAlert(
        `allOffline/${view.now}`,
        'All clients are offline',
        'The server may have just restarted, or lost its network',
      ),
    );
  }
  for (const fault of view.faults) {
    if (cursor && !cursor.faults.includes(fault)) {
      const { title, detail } = FAULT_WORDS[fault];
      alerts.push(serverAlert(`${fault}/${view.now}`, title, detail));
    }
  }
  return {
    alerts,
    cursor: {
      log: view.newestErrorRow,
      oldUpTo: cursor?.oldUpTo ?? {
        log: view.newestErrorRow.time,
        liveLog: view.now,
      },
      clients: nextMarks,
      faults: [...view.faults],
      allOffline,
    },
  };
}
