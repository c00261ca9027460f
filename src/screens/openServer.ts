import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { ServerProfile } from '../types/server';

/** Leaves only the Server List beneath, so that Back never reaches another server's data. */
export function openServer(
  profile: ServerProfile | undefined,
): NavigationAction {
  const entry = profile && {
    name: profile.access === 'signedIn' ? 'Dashboard' : 'Login',
    params: { serverId: profile.id },
  };
  const routes = [{ name: 'ServerList' }, ...(entry ? [entry] : [])];
  return CommonActions.reset({ index: routes.length - 1, routes });
}
