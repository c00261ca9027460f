import type { Client } from '../client';
import type { BackupKind } from '../intervals';
import { type Fields, flag, toInt } from '../wire';
import type { World } from '../world';
import { type Call, REFUSED } from './call';
import { clientList } from './clientList';
import defaults from './settingsDefaults.json';

/** Planted in the replies, so that a test can prove none is stored or logged. */
export const SETTINGS_SECRETS = {
  internet_authkey: 'fake-internet-authkey',
  alert_params: 'password=fake-alert-token',
  client_settings_tray_access_pw: 'fake-tray-password',
};

export const SETTINGS_FRAME = {
  ONLY_WIN32_BEGIN: '<!--',
  ONLY_WIN32_END: '-->',
};

const INTERVAL_KEYS: [BackupKind, string][] = [
  ['incr_file', 'update_freq_incr'],
  ['full_file', 'update_freq_full'],
  ['incr_image', 'update_freq_image_incr'],
  ['full_image', 'update_freq_image_full'],
];

const inherited = (value: unknown): Fields => ({ use: 1, value_group: value });

function layeredInterval(
  world: World,
  kind: BackupKind,
  client?: Client,
): Fields {
  const value = client?.intervals[kind];
  const fromClient = client?.intervalsFromClient[kind];
  if (value === undefined && fromClient === undefined) {
    return inherited(world.intervals[kind]);
  }
  return {
    use: value === undefined ? 4 : 2,
    value: value ?? '',
    value_client: fromClient ?? '',
    value_group: world.intervals[kind],
  };
}

/** From 2.5, each setting is an object that says which layer is in use. */
function layeredSettings(world: World, client?: Client): Fields {
  const plain = {
    ...defaults.common,
    ...defaults.since25,
    ...SETTINGS_SECRETS,
  };
  const layers = { value_client: '', value_group: '' };
  return {
    ...Object.fromEntries(
      Object.entries(plain).map(([key, value]) => [key, inherited(value)]),
    ),
    ...Object.fromEntries(
      INTERVAL_KEYS.map(([kind, key]) => [
        key,
        layeredInterval(world, kind, client),
      ]),
    ),
    default_dirs: { ...layers, use: 4, value: '', value_client: 'C:\\Users' },
    internet_authkey: {
      ...layers,
      use: 2,
      value: SETTINGS_SECRETS.internet_authkey,
    },
  };
}

function plainSettings(world: World, client?: Client): Fields {
  const intervals = world.clients.intervalsOf(client);
  return {
    ...defaults.common,
    ...Object.fromEntries(
      INTERVAL_KEYS.map(([kind, key]) => [key, intervals[kind]]),
    ),
    alert_params: SETTINGS_SECRETS.alert_params,
    internet_authkey: SETTINGS_SECRETS.internet_authkey,
    overwrite: Object.keys(client?.intervals ?? {}).length > 0,
  };
}

function navigation(call: Call): Fields {
  const admin = flag(call.rights.all('all'));
  const seesAll = call.rights.all('settings');
  return {
    clients: clientList(call, 'navigation', 'settings', clients =>
      clients.map(({ id, name, group }) => ({
        group: 0,
        groupname: group,
        id,
        name: seesAll ? name : '',
        override: true,
      })),
    ),
    disable_change_pw: admin,
    general: admin,
    groupmod: admin,
    groups: [{ id: 0, name: '' }],
    internet: true,
    ldap: admin,
    mail: admin,
    users: admin,
  };
}

/** Only `sa=clientsettings` has values; the global settings are not modelled. */
export function settings(call: Call): Fields {
  const { world, params, rights } = call;
  if (rights.none('settings')) {
    return { ...SETTINGS_FRAME, ...REFUSED };
  }
  const frame = { ...SETTINGS_FRAME, navitems: navigation(call) };
  const clientid = toInt(params.t_clientid);
  if (
    params.sa !== 'clientsettings' ||
    !rights.covering('settings')(clientid) ||
    !rights.covering('client_settings')(clientid)
  ) {
    return frame;
  }
  // An unknown id is answered with the inherited values.
  const client = world.clients.find(clientid);
  return {
    ...frame,
    archive_settings: world.is25 ? undefined : [],
    cowraw_available: false,
    sa: 'clientsettings',
    settings: {
      ...(world.is25 ? layeredSettings : plainSettings)(world, client),
      alert_scripts: defaults.alertScripts,
      can_edit_scripts: flag(rights.all('all')),
      clientid,
      clientname: client?.name ?? '',
      main_client: true,
      memberof: 0,
    },
  };
}
