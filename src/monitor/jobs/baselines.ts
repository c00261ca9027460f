import type { ServerApi } from '../../api/serverApi';
import type { Lane } from '../../rules/job';
import { familyOf, lastSuccessOf, markOf } from '../../rules/kinds';
import type { Baseline, Job } from '../../types/job';
import type { Ledger } from '../clients/ledger';
import type { JobList } from './jobList';

/** What the ledger knows of a client before a job of this kind begins. */
export function knownBefore(ledger: Ledger, lane: Lane): Omit<Baseline, 'log'> {
  const report = ledger.reportOf(lane.clientId);
  return {
    lastSuccess: report ? lastSuccessOf(report, familyOf(lane.kind)) : null,
    earlyErrorAt: ledger.historyOf(lane.clientId).earlyError?.time ?? 0,
  };
}

/** Notes the newest log row for these jobs. If that fails, a later poll tries again. */
export async function readLogBaselines(
  api: ServerApi,
  ledger: Ledger,
  jobs: JobList,
  chosen: readonly Job[],
): Promise<void> {
  const lacking = chosen.filter(
    job => job.baseline.log === null && !ledger.historyOf(job.clientId).hidden,
  );
  const page =
    lacking.length > 0 ? await api.logPage('all').catch(() => null) : null;
  for (const job of lacking) {
    if (page?.visibleIds.has(job.clientId)) {
      jobs.send(job.key, {
        type: 'baselineRead',
        baseline: { log: markOf(page.rows[0]) },
      });
    }
  }
}
