import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ServerDraft } from './server';

export type Routes = {
  ServerList: undefined;
  ServerForm: { serverId?: string; suggested?: boolean };
  Login: { serverId: string };
  Settings: undefined;
  /** `clientKey` is the client shown beside the list on a wide screen. */
  Dashboard: { serverId: string; clientKey?: string };
  ClientDetail: { serverId: string; clientKey: string };
  Progress: { serverId: string; jobKey: string };
  RunLog: { serverId: string; clientName: string; logId: number };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

/** A ready-made server that the empty Server List offers. */
export interface ServerSuggestion {
  label: string;
  draft: ServerDraft;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
