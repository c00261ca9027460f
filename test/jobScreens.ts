// What the tests of starting, following and stopping backups share.
import { act, screen, within } from '@testing-library/react-native';
import { confirm, openApp, openClient, openServer, press } from './app';
import { advance, settle } from './clock';
import { appState } from './native';
import { addServer, kill, launchCore, serve } from './phone';

/** The button's label and the server's name for it. */
export const KINDS = [
  ['Incremental file', 'incr_file'],
  ['Full file', 'full_file'],
  ['Incremental image', 'incr_image'],
  ['Full image', 'full_image'],
];
export const FILE_KINDS = KINDS.slice(0, 2);
export const IMAGE_KINDS = KINDS.slice(2);

/** Long enough to outlast any test, and with no phases before its transfer. */
export const LONG = { polls: 500, indexingPolls: 0, systemVolumes: false };

const RIGHTS = {
  status: 'all',
  progress: 'all',
  logs: 'all',
  start_backup: 'all',
  stop_backup: 'all',
};

export const accountWithout = (...missing) => ({
  accounts: [
    {
      username: 'admin',
      rights: Object.fromEntries(
        Object.entries(RIGHTS).filter(([right]) => !missing.includes(right)),
      ),
    },
  ],
});

/** Reaches the Dashboard without typing into the form, which is slow. */
export async function openFleet(server) {
  const core = launchCore();
  await addServer(core, server);
  kill(core);
  const running = await openApp();
  await openServer();
  return running;
}

/** Opens Client Detail of "pc". `running` is a kind that the scheduler has started. */
export async function openPc({ options, client, plan, running } = {}) {
  const server = await serve(options);
  const pc = server.clients.add({ name: 'pc', ...client });
  const job = running && server.jobs.start(pc, running, plan ?? LONG);
  if (plan && !running) {
    server.jobs.planNext(pc, plan);
  }
  const core = await openFleet(server);
  await openClient('pc');
  return { server, pc, job, core };
}

export const card = () => screen.getByTestId('progress-card');
export const cards = () => screen.queryAllByTestId('progress-card');
export const phase = () => screen.getByTestId('job-phase');
export const percent = () =>
  parseInt(screen.getByTestId('progress-percent').props.children, 10);
export const results = () =>
  screen.queryAllByTestId('job-result').map(word => word.props.children);
export const resultCard = () => screen.getByTestId('result-card');
export const inResult = name =>
  within(resultCard()).queryByRole('button', { name });
export const openProgress = () => press(card());

/** Looks once a second, because a search of the screen costs more than a poll. */
async function waitFor(isThere, withinMs = 30_000) {
  for (let waited = 0; !isThere() && waited < withinMs; waited += 1000) {
    await advance(1000);
  }
}

export async function see(text, withinMs) {
  await waitFor(() => screen.queryAllByText(text).length > 0, withinMs);
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

/** Waits until this many jobs have ended, and gives their words. */
export async function resultsOf(count, withinMs) {
  await waitFor(() => results().length >= count, withinMs);
  return results();
}

export const result = async withinMs => (await resultsOf(1, withinMs))[0];

export async function stopBackup() {
  await press('Stop');
  await confirm();
}

export const stopsSent = server =>
  server.requests.list('progress').filter(({ params }) => params.stop_id);

/** Leaves the app, lets `meanwhile` happen a little later, and comes back after `ms`. */
export async function leaveFor(ms, meanwhile = () => {}) {
  await act(async () => appState.set('background'));
  await advance(4000);
  meanwhile();
  jest.setSystemTime(Date.now() + ms);
  await act(async () => appState.set('active'));
  await settle();
}
