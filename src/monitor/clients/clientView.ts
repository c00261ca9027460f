import { judgeClient, sortClients } from '../../rules/clientList';
import { sameItems } from '../../rules/equality';
import { BLANK_HISTORY } from '../../rules/history';
import type { Activity, Client, ClientReport } from '../../types/client';
import type { Ledger } from './ledger';

export interface ViewOptions {
  activityOf: (report: ClientReport) => Activity | null;
  /** A refresh is under way, so a client that is being checked again keeps its verdict. */
  holdVerdicts: boolean;
  /** The logs have been out of reach for too long to call any client healthy. */
  logsOutdated: boolean;
}

/** Turns a ledger into the sorted list, reusing every object that has not changed. */
export class ClientView {
  private byKey = new Map<string, Client>();
  private unsorted: Client[] = [];
  private sorted: readonly Client[] = [];

  build(ledger: Ledger, options: ViewOptions): readonly Client[] | null {
    const { reports, occasion } = ledger;
    if (!reports) {
      return null;
    }
    const clients = reports.map(report => {
      const record = ledger.recordOf(report);
      if (options.logsOutdated) {
        record.history = {
          ...record.history,
          unreadUpTo: BLANK_HISTORY.unreadUpTo,
          exhausted: false,
        };
      }
      const previous = this.byKey.get(report.key);
      return judgeClient(
        record,
        options.activityOf(report),
        occasion,
        previous,
        options.holdVerdicts,
      );
    });
    if (!sameItems(clients, this.unsorted)) {
      this.unsorted = clients;
      this.byKey = new Map(clients.map(client => [client.report.key, client]));
      this.sorted = sortClients(clients);
    }
    return this.sorted;
  }
}
