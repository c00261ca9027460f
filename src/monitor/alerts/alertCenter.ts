import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { CallQueue } from '../../api/callQueue';
import type { AlertPermission, AlertSink } from '../../device/types';
import { findAlerts, serverAlert } from '../../rules/alertChanges';
import {
  condenseAlerts,
  isWanted,
  tallyAlerts,
} from '../../rules/alertSummary';
import { describeProblem } from '../../rules/problemWords';
import { quietUntil } from '../../rules/quietHours';
import { SECOND } from '../../rules/time';
import {
  alertRecordSchema,
  type Alert,
  type AlertRecord,
} from '../../types/alert';
import type { Problem } from '../../types/problem';
import type { ServerProfile } from '../../types/server';
import type { Preferences } from '../preferences';
import type { ServerMonitor } from '../serverMonitor';
import type { Servers } from '../servers';
import type { Documents } from '../storage/documents';
import { LAST_CHECK_KEY, serverKey } from '../storage/keys';
import { findRecovered, viewOf } from './fleetView';
import { QuietHold } from './quietHold';

/** The system allows 30 s; the rest is for storing and notifying. */
const NETWORK_TIME = 24 * SECOND;
const MISSES_BEFORE_ALERT = 2;
const MAX_LOGGED_ALERTS = 300;
const NO_RECORD: AlertRecord = { cursor: null, misses: 0, sent: [] };

type Findings = Partial<AlertRecord> & { alerts: Alert[] };

export interface AlertState {
  permission: AlertPermission | null;
  lastCheckAt: number | null;
}

/** The background check: refreshes every signed-in server and says what has changed. */
export class AlertCenter {
  readonly store = createStore<AlertState>(() => ({
    permission: null,
    lastCheckAt: null,
  }));
  readonly quietHold: QuietHold;

  private readonly turns = new CallQueue();
  private readonly seeded = new WeakSet<ServerMonitor>();

  constructor(
    private readonly sink: AlertSink,
    private readonly documents: Documents,
    private readonly preferences: Preferences,
    private readonly servers: Servers,
  ) {
    this.quietHold = new QuietHold(sink, documents, preferences);
  }

  async check(): Promise<void> {
    const deadline = Date.now() + NETWORK_TIME;
    await Promise.all([this.preferences.load(), this.servers.load()]);
    // The time zone may have changed since the summary was scheduled.
    await this.quietHold.update().catch(() => {});
    await Promise.allSettled(
      this.servers.profiles.list.map(({ id }) =>
        this.checkServer(id, deadline),
      ),
    );
    this.store.setState({ lastCheckAt: Date.now() });
    await this.documents.write({ [LAST_CHECK_KEY]: Date.now() });
  }

  /** Sets a new server's cursor from its first refresh, so that the first check misses nothing. */
  async seed(serverId: string, monitor: ServerMonitor): Promise<void> {
    const view = this.seeded.has(monitor) ? null : viewOf(monitor);
    if (view) {
      this.seeded.add(monitor);
      await this.record(serverId, ({ cursor }) =>
        cursor || monitor.closed ? null : findAlerts(null, view),
      );
    }
  }

  async forget(serverId: string): Promise<void> {
    const key = serverKey(serverId, 'alerts');
    await this.turns.add(() =>
      this.documents.removeWhere(stored => stored.startsWith(key)),
    );
    await this.quietHold.update(tallies =>
      tallies.filter(tally => tally.serverId !== serverId),
    );
  }

  async readState(): Promise<void> {
    this.store.setState({ permission: await this.sink.permission() });
    const lastCheckAt = await this.documents.readOrDiscard(
      LAST_CHECK_KEY,
      z.number(),
    );
    this.store.setState({ lastCheckAt: lastCheckAt ?? null });
  }

  async requestPermission(): Promise<void> {
    this.store.setState({ permission: await this.sink.requestPermission() });
  }

  private async checkServer(serverId: string, deadline: number): Promise<void> {
    const monitor = this.servers.monitorOf(serverId);
    await monitor?.inBackground(deadline, () =>
      this.compare(serverId, monitor),
    );
    await this.record(serverId, (_, { access, lastTestAt }) =>
      access === 'signedIn'
        ? null
        : {
            alerts: [
              serverAlert(
                `signIn/${lastTestAt}`,
                'Sign in again',
                'Alerts are paused until you sign in',
              ),
            ],
          },
    );
  }

  private async compare(
    serverId: string,
    monitor: ServerMonitor,
  ): Promise<void> {
    const problem = await monitor.refresh();
    const view = viewOf(monitor);
    if (!view) {
      await this.record(serverId, record =>
        monitor.closed ? null : missed(record, problem),
      );
      return;
    }
    const since = (await this.readRecord(serverId)).cursor?.log;
    const recovered = since
      ? await findRecovered(monitor, view, since).catch(() => null)
      : view.recovered;
    // Rows whose texts could not be read stay new for the next check.
    const fullView = recovered
      ? { ...view, recovered }
      : { ...view, newestErrorRow: since ?? view.newestErrorRow };
    await this.record(serverId, ({ cursor }) =>
      monitor.closed ? null : { ...findAlerts(cursor, fullView), misses: 0 },
    );
  }

  private async readRecord(serverId: string): Promise<AlertRecord> {
    return (
      (await this.documents.readOrDiscard(
        serverKey(serverId, 'alerts'),
        alertRecordSchema,
      )) ?? NO_RECORD
    );
  }

  /** The record moves on only after delivery, so a crash between them repeats and never loses. */
  private record(
    serverId: string,
    find: (record: AlertRecord, profile: ServerProfile) => Findings | null,
  ): Promise<void> {
    return this.turns.add(async () => {
      const record = await this.readRecord(serverId);
      const profile = this.servers.profiles.find(serverId);
      const findings =
        profile && profile.access !== 'signedOut'
          ? find(record, profile)
          : null;
      if (!profile || !findings) {
        return;
      }
      const { alerts, ...progress } = findings;
      const sentKeys = new Set(record.sent.map(({ key }) => key));
      const fresh = alerts.filter(
        alert =>
          !sentKeys.has(alert.key) &&
          isWanted(alert, this.preferences.settings),
      );
      await this.deliver(fresh, profile);
      const sent = [
        ...record.sent,
        ...fresh.map(({ key }) => ({ key, sentAt: Date.now() })),
      ];
      await this.documents.write({
        [serverKey(serverId, 'alerts')]: {
          ...record,
          ...progress,
          sent: sent.slice(-MAX_LOGGED_ALERTS),
        },
      });
    });
  }

  private async deliver(
    alerts: Alert[],
    profile: ServerProfile,
  ): Promise<void> {
    if (
      alerts.length > 0 &&
      quietUntil(this.preferences.settings.quietHours, Date.now()) !== null
    ) {
      await this.quietHold.update(tallies =>
        tallyAlerts(tallies, alerts, profile),
      );
      return;
    }
    for (const { title, body, key } of condenseAlerts(alerts, profile)) {
      await this.sink.notify(title, body, key, profile.id);
    }
  }
}

function missed(record: AlertRecord, problem: Problem | null): Findings {
  const misses = record.misses + 1;
  const reason = describeProblem(problem ?? { kind: 'unexpected' });
  return {
    misses,
    alerts:
      misses === MISSES_BEFORE_ALERT
        ? [
            serverAlert(
              `missed/${Date.now()}`,
              'Server could not be checked',
              reason,
            ),
          ]
        : [],
  };
}
