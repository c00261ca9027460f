import { judgeClient, sortClients, type Hold } from '../../rules/clientList';
import { sameFields } from '../../rules/equality';
import type { Occasion } from '../../rules/health';
import { BLANK_HISTORY } from '../../rules/history';
import type { Activity, Client, ClientReport } from '../../types/client';
import type { History } from '../../types/history';
import type { Ledger } from './ledger';

interface Caution extends Hold {
  /** The logs have been out of reach for too long to call any client healthy. */
  logsOutdated: boolean;
}

export interface ViewOptions extends Caution {
  activityOf: (report: ClientReport) => Activity | null;
}

const unread = (history: History): History => ({
  ...history,
  unreadUpTo: BLANK_HISTORY.unreadUpTo,
  exhausted: false,
});

/** Turns a ledger into the sorted list, reusing every object that has not changed. */
export class ClientView {
  /** In the server's order, each client beside the history that it was judged by. */
  private clients: Client[] = [];
  private histories: History[] = [];
  private terms: (Occasion & Caution) | null = null;
  private sorted: readonly Client[] = [];

  build(
    ledger: Ledger,
    { activityOf, ...caution }: ViewOptions,
  ): readonly Client[] | null {
    const { reports, occasion } = ledger;
    if (!reports) {
      return null;
    }
    const terms = { ...occasion, ...caution };
    // One refresh builds the list after each log that it reads, and few clients change.
    const sameTerms = sameFields(terms, this.terms);
    const previousOf = this.lookUp();
    const histories: History[] = [];
    let changed = reports.length !== this.clients.length;

    const clients = reports.map((report, index) => {
      const record = ledger.recordOf(report);
      const activity = activityOf(report);
      const previous = previousOf(report.key, index);
      histories.push(record.history);
      if (
        sameTerms &&
        previous?.report === report &&
        previous === this.clients[index] &&
        previous.activity === activity &&
        previous.intervals === record.intervals &&
        this.histories[index] === record.history
      ) {
        return previous;
      }
      if (caution.logsOutdated) {
        record.history = unread(record.history);
      }
      const client = judgeClient(record, activity, occasion, previous, caution);
      changed ||= client !== previous;
      return client;
    });

    this.clients = clients;
    this.histories = histories;
    this.terms = terms;
    if (changed) {
      this.sorted = sortClients(clients);
    }
    return this.sorted;
  }

  /** The server's order seldom changes, so the index by key is built only when it has. */
  private lookUp(): (key: string, index: number) => Client | undefined {
    const { clients } = this;
    let byKey: Map<string, Client> | undefined;
    return (key, index) => {
      if (clients[index]?.report.key === key) {
        return clients[index];
      }
      byKey ??= new Map(clients.map(client => [client.report.key, client]));
      return byKey.get(key);
    };
  }
}
