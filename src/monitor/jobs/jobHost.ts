import type { ServerApi } from '../../api/serverApi';
import type { BackupProcess } from '../../types/job';
import type { LiveLog } from '../../types/log';
import type { Ledger } from '../clients/ledger';

/** What following jobs needs from the rest of the server's monitor. */
export interface JobHost {
  ledger: Ledger;
  api(): Promise<ServerApi>;
  /** Reads the status now and puts it in the ledger. */
  readStatus(api: ServerApi): Promise<unknown>;
  readLiveLog(api: ServerApi, clientId: number): Promise<LiveLog>;
  /** The backups in the latest status, or null if that is too old to go by. */
  statusProcesses(): readonly BackupProcess[] | null;
  /** Called once for each poll in which jobs ended, with their clients. */
  onEnded(clientIds: number[]): void;
}
