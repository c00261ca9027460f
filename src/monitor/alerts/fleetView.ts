import type { FleetView } from '../../rules/alertChanges';
import { isAfter, lastSuccessOf, markOf } from '../../rules/kinds';
import type { Failure } from '../../types/client';
import type { LogMark } from '../../types/log';
import type { ServerMonitor } from '../serverMonitor';

const MAX_TEXTS = 5;

/** The monitor's latest refresh; null unless both the status and the logs were read. */
export function viewOf(monitor: ServerMonitor): FleetView | null {
  const { clients, facts, fetchedAt, problem, logsProblem } =
    monitor.store.getState();
  const page = monitor.clients.newestErrors;
  return clients && page && !problem && !logsProblem && !monitor.closed
    ? {
        clients,
        faults: [...facts.faults, ...facts.storageFaults],
        newestErrorRow: markOf(page.rows[0]),
        recovered: new Map(),
        now: fetchedAt + facts.clockOffset,
      }
    : null;
}

/** A backup can fail and its retry succeed between two checks, which leaves only a log row. */
export async function findRecovered(
  monitor: ServerMonitor,
  view: FleetView,
  since: LogMark,
): Promise<Map<number, Failure>> {
  const clients = new Map(
    view.clients.map(client => [client.report.id, client]),
  );
  const candidates = (monitor.clients.newestErrors?.rows ?? []).filter(row => {
    const client = clients.get(row.clientId);
    const lastSuccess = client && lastSuccessOf(client.report, row.family);
    return (
      isAfter(row, since) &&
      !row.restore &&
      !client?.[row.family].failure &&
      row.time <= (lastSuccess ?? 0)
    );
  });

  const api = await monitor.api();
  const recovered = new Map<number, Failure>();
  for (const row of candidates.slice(0, MAX_TEXTS)) {
    const summary = recovered.has(row.clientId)
      ? null
      : await api.runSummary(row);
    if (summary?.outcome === 'failed') {
      const { family, time, id } = row;
      const { line, volume } = summary;
      recovered.set(row.clientId, {
        source: 'log',
        family,
        time,
        logId: id,
        line,
        volume,
      });
    }
  }
  return recovered;
}
