import { CallQueue } from '../api/callQueue';
import type { Connection } from '../api/connect';
import { Session } from '../api/session';
import type { Device } from '../device/types';
import { testResultOf } from '../rules/problemWords';
import { accountOf } from '../rules/serverForm';
import { AppError } from '../types/problem';
import type { Credential, LostAccess, ServerProfile } from '../types/server';
import { amended, Profiles } from './profiles';
import { ServerMonitor } from './serverMonitor';
import { Credentials } from './storage/credentials';
import type { Documents } from './storage/documents';
import { ownerOf } from './storage/keys';

export interface ServerEvents {
  onRefreshed(serverId: string, monitor: ServerMonitor): void;
  /** Signed out, deleted, or pointed at another account. */
  onLeft(serverId: string): Promise<void>;
}

/** Keeps each server's profile, credential, cached data and monitor in step. */
export class Servers {
  readonly profiles: Profiles;
  readonly credentials: Credentials;

  private readonly monitors = new Map<string, ServerMonitor>();
  private readonly departures = new Map<string, number>();
  /** Changes to storage and the keychain run in turn, so a late one cannot undo a newer. */
  private readonly changes = new CallQueue();

  constructor(
    private readonly device: Device,
    private readonly documents: Documents,
    private readonly events: ServerEvents,
  ) {
    this.profiles = new Profiles(documents);
    this.credentials = new Credentials(device.secrets);
  }

  load(): Promise<void> {
    return this.changes.add(() => this.profiles.load());
  }

  /** Clears what an interrupted delete or an earlier install left behind. */
  removeLeftovers(): Promise<void> {
    return this.changes.add(async () => {
      await this.profiles.load();
      const ids = this.profiles.list.map(({ id }) => id);
      await this.documents.removeWhere(key => {
        const owner = ownerOf(key);
        return owner !== undefined && !ids.includes(owner);
      });
      await this.credentials.removeAllExcept(ids);
    });
  }

  /** Null unless the server is signed in. */
  monitorOf(serverId: string): ServerMonitor | null {
    const profile = this.profiles.find(serverId);
    if (profile?.access !== 'signedIn') {
      return null;
    }
    const monitor = this.monitors.get(serverId) ?? this.createMonitor(profile);
    this.monitors.set(serverId, monitor);
    return monitor;
  }

  /** Goes up at each sign-out and delete, so that a sign-in begun earlier can be refused. */
  departureCount(serverId: string): number {
    return this.departures.get(serverId) ?? 0;
  }

  /** Stores a server that has just been signed in to: all of it, or nothing. */
  admit(
    profile: ServerProfile,
    password: string,
    connection: Connection,
    departures: number,
  ): Promise<void> {
    const { id } = profile;
    return this.changes.add(async () => {
      await this.profiles.load();
      if (departures !== this.departureCount(id)) {
        throw new AppError({ kind: 'signedOut' });
      }
      const before = this.profiles.find(id);
      const oldCredential = before ? await this.credentials.read(before) : null;
      this.closeMonitor(id);
      if (before && accountOf(before) !== accountOf(profile)) {
        await this.removeData(id);
      }
      await this.credentials.write(id, {
        account: accountOf(profile),
        password: profile.rememberPassword ? password : null,
        grant: connection.grant,
      });
      try {
        await this.profiles.commit(list =>
          before ? amended(list, id, profile) : [...list, profile],
        );
      } catch (error) {
        await (
          oldCredential
            ? this.credentials.write(id, oldCredential)
            : this.credentials.remove(id)
        ).catch(() => {});
        throw error;
      }
      this.closeMonitor(id);
      void this.monitorOf(id)?.refresh({ status: connection.status });
    });
  }

  amend(serverId: string, change: Partial<ServerProfile>): Promise<void> {
    return this.changes.add(() =>
      this.profiles.commit(list => amended(list, serverId, change)),
    );
  }

  /** Takes effect at once. Either of the two writes is enough to make it hold. */
  async signOut(serverId: string): Promise<void> {
    this.depart(serverId, { logOut: true });
    await Promise.all([
      this.endAccess(serverId, { access: 'signedOut' }),
      this.events.onLeft(serverId),
    ]);
  }

  remove(serverId: string): Promise<void> {
    return this.changes.add(async () => {
      this.depart(serverId, { logOut: false });
      await this.credentials.remove(serverId);
      await this.profiles.commit(list =>
        list.filter(({ id }) => id !== serverId),
      );
      this.closeMonitor(serverId);
      await this.removeData(serverId);
    });
  }

  private depart(serverId: string, how: { logOut: boolean }): void {
    this.departures.set(serverId, this.departureCount(serverId) + 1);
    this.closeMonitor(serverId, how);
  }

  private closeMonitor(serverId: string, how?: { logOut: boolean }): void {
    this.monitors.get(serverId)?.close(how);
    this.monitors.delete(serverId);
  }

  private async removeData(serverId: string): Promise<void> {
    await this.events.onLeft(serverId);
    await this.documents.removeWhere(key => ownerOf(key) === serverId);
  }

  private endAccess(
    serverId: string,
    change: Partial<ServerProfile>,
  ): Promise<void> {
    this.profiles.amend(serverId, change);
    return this.changes.add(async () => {
      // A sign-in that was being stored meanwhile must not undo it.
      this.profiles.amend(serverId, change);
      this.closeMonitor(serverId);
      const profile = this.profiles.find(serverId);
      try {
        await this.profiles.save();
      } finally {
        await (profile && this.credentials.revoke(profile));
      }
    });
  }

  private createMonitor(profile: ServerProfile): ServerMonitor {
    const lose = (access: LostAccess): void => {
      if (!monitor.closed) {
        this.closeMonitor(profile.id);
        this.endAccess(profile.id, { access, lastTestAt: Date.now() }).catch(
          () => {},
        );
      }
    };
    const storeRenewed = (credential: Credential): Promise<void> =>
      this.changes
        .add(async () =>
          monitor.closed
            ? undefined
            : this.credentials.write(profile.id, credential),
        )
        // The token still works from memory, and the next launch signs in again.
        .catch(() => {});

    const monitor: ServerMonitor = new ServerMonitor({
      serverId: profile.id,
      device: this.device,
      documents: this.documents,
      onRefreshed: () => this.noteRefresh(profile.id, monitor),
      openSession: async () => {
        const credential = await this.credentials.read(profile);
        if (!credential?.grant) {
          lose('expired');
          throw new AppError({ kind: 'sessionExpired' });
        }
        return new Session({
          address: profile,
          username: profile.username,
          password: credential.password,
          grant: credential.grant,
          onRenewed: grant => storeRenewed({ ...credential, grant }),
          onLost: lose,
        });
      },
    });
    return monitor;
  }

  private noteRefresh(serverId: string, monitor: ServerMonitor): void {
    const { problem } = monitor.store.getState();
    const lastTestResult = problem ? testResultOf(problem) : 'ok';
    const before = this.profiles.find(serverId)?.lastTestResult;
    if (lastTestResult) {
      this.profiles.amend(serverId, { lastTestResult, lastTestAt: Date.now() });
      if (lastTestResult !== before) {
        this.changes.add(() => this.profiles.save()).catch(() => {});
      }
    }
    this.events.onRefreshed(serverId, monitor);
  }
}
