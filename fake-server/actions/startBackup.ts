import { isBackupKind } from '../intervals';
import { toIds } from '../wire';
import { type Answer, type Call, EMPTY_BODY } from './call';

export function startBackup({ world, params, rights }: Call): Answer {
  const { start_client: clientIds, start_type: kind = '' } = params;
  if (!clientIds || !rights.all('start_backup')) {
    return EMPTY_BODY;
  }
  const result = toIds(clientIds)
    .filter(rights.covering('status'))
    .map(clientid => {
      const client = world.clients.find(clientid);
      const accepted =
        client !== undefined &&
        world.clients.isOnline(client) &&
        client.state === 0 &&
        isBackupKind(kind);
      if (accepted) {
        world.jobs.request(client, kind);
      }
      return { clientid, start_ok: accepted, start_type: kind };
    });
  return { result };
}
