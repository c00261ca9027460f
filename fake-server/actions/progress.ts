import { toUnixSeconds } from '../clock';
import { type Fields, flag, toInt } from '../wire';
import type { Call } from './call';
import { visibleClients } from './clientList';

const RECENT_ACTIVITIES = 20;

function lastActivities(call: Call): Fields[] {
  return visibleClients(call, 'lastacts')
    .flatMap(client =>
      [client.backups.file, client.backups.image].flatMap((backups, image) =>
        backups.slice(0, RECENT_ACTIVITIES).map(backup => ({
          backuptime: toUnixSeconds(backup.startedAt),
          clientid: client.id,
          del: false,
          details: backup.volume,
          duration: toUnixSeconds(backup.endedAt - backup.startedAt),
          id: backup.id,
          image,
          incremental: Number(backup.incremental),
          name: client.name,
          restore: 0,
          resumed: 0,
          size_bytes: backup.bytes,
        })),
      ),
    )
    .sort((a, b) => b.backuptime - a.backuptime)
    .slice(0, RECENT_ACTIVITIES);
}

export function progress(call: Call): Fields {
  const { world, params, rights } = call;
  const maySee = rights.covering('progress');
  const mayStop = rights.covering('stop_backup');
  const mayReadLog = rights.covering('logs');

  // A stop is never acknowledged, and its reply still lists the job.
  if (params.stop_clientid === undefined || params.stop_id === undefined) {
    world.jobs.poll();
  } else if (!rights.none('progress') && mayStop(toInt(params.stop_clientid))) {
    world.jobs.requestStop(toInt(params.stop_clientid), toInt(params.stop_id));
  }

  const withActivities =
    params.with_lastacts !== '0' && !rights.none('lastacts');
  return {
    lastacts: withActivities ? lastActivities(call) : undefined,
    progress: world.jobs
      .running()
      .flatMap(job => job.processes())
      .filter(row => maySee(Number(row.clientid)))
      .map(row => ({
        ...row,
        can_show_backup_log: flag(
          !!row.can_show_backup_log && mayReadLog(Number(row.clientid)),
        ),
        can_stop_backup: flag(
          !!row.can_stop_backup && mayStop(Number(row.clientid)),
        ),
      })),
  };
}
