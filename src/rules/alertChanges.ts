import type { Alert, AlertCursor, ClientMark } from '../types/alert';
import type { Client, Failure } from '../types/client';
import type { Family, LogMark } from '../types/log';
import type { ServerFault } from '../types/server';
import { describeFailure, healthReason } from './clientWords';
import { capitalise } from './format';
import { FAMILIES, lastSuccessOf } from './kinds';
import { troubleAlert, type BlindSpot } from './serverAlerts';

export type RecoveredFailure = Failure & { clientId: number };

/** One server as a check finds it. */
export interface FleetView {
  clients: readonly Client[];
  faults: readonly ServerFault[];
  blindSpots: readonly BlindSpot[];
  /** The newest row with errors that this view accounts for. */
  errorsReadTo: LogMark;
  /** Failures since the last check that a success has already replaced, newest first. */
  recovered: readonly RecoveredFailure[];
  /** On the server's clock. */
  now: number;
}

const failureOf = (
  client: Client,
  family: Family,
  view: FleetView,
): Failure | undefined =>
  client[family].failure ??
  view.recovered.find(
    failure =>
      failure.clientId === client.report.id && failure.family === family,
  );

const isNews = (
  { source, family, time }: Failure,
  before: ClientMark | undefined,
  { oldUpTo }: AlertCursor,
): boolean =>
  (time ?? 0) >
  Math.max(
    before?.lastFailure[family] ?? 0,
    oldUpTo[source === 'log' ? 'log' : 'liveLog'],
  );

/** The clients whose new failure may yet turn out to be a stop. */
export function unconfirmedFailures(
  cursor: AlertCursor,
  clients: readonly Client[],
): number[] {
  const marks = new Map(cursor.clients.map(mark => [mark.id, mark]));
  return clients.flatMap(({ report: { id }, file, image }) =>
    id !== null &&
    [file, image].some(
      ({ failure, logs }) =>
        logs === 'checking' &&
        failure?.line === null &&
        isNews(failure, marks.get(id), cursor),
    )
      ? [id]
      : [],
  );
}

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
    if (failure && isNews(failure, before, cursor)) {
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

/** The last check came after everything that it saw. */
const latestSeenBy = (cursor: AlertCursor): number =>
  cursor.clients.reduce(
    (latest, { lastSuccess }) =>
      Math.max(latest, lastSuccess.file, lastSuccess.image),
    cursor.oldUpTo.liveLog,
  );

/** A client that is new to the check may only be renamed, so its older backups are no news. */
const firstMark = (mark: ClientMark, oldUpTo: number): ClientMark => ({
  ...mark,
  blocked: false,
  lastSuccess: { file: oldUpTo, image: oldUpTo },
  lastFailure: { file: 0, image: 0 },
});

function troublesOf(
  cursor: AlertCursor | null,
  { faults, blindSpots, clients }: FleetView,
): (ServerFault | BlindSpot)[] {
  // No screen says what a blind spot means for alerts, so it is left for a check to tell.
  if (!cursor) {
    return [...faults];
  }
  // A right that is taken away during a session shows only as an empty list.
  const hasEmptied =
    clients.length === 0 &&
    (cursor.clients.length > 0 || cursor.faults.includes('noClients'));
  return [...faults, ...(hasEmptied ? (['noClients'] as const) : blindSpots)];
}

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
  const latestSeen = cursor ? latestSeenBy(cursor) : 0;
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
          before ?? firstMark(after, latestSeen),
          after,
          cursor,
          view,
        ),
      );
    }
    return after;
  });

  if (cursor && allOffline && !cursor.allOffline) {
    alerts.push(troubleAlert('allOffline', view.now));
  }
  const faults = troublesOf(cursor, view);
  for (const fault of faults) {
    if (cursor && !cursor.faults.includes(fault)) {
      alerts.push(troubleAlert(fault, view.now));
    }
  }
  return {
    alerts,
    cursor: {
      log: view.errorsReadTo,
      oldUpTo: cursor?.oldUpTo ?? {
        log: view.errorsReadTo.time,
        liveLog: view.now,
      },
      clients: nextMarks,
      faults,
      allOffline,
    },
  };
}
