import fc from 'fast-check';
import { DAY, HOUR, SECOND } from '../../../../fake-server';
import { monitorServer } from '../../../../test/monitoring';
import { asyncStorage, keychain } from '../../../../test/native';
import { NOON, serve } from '../../../../test/phone';

// PROPERTY_RUNS and PROPERTY_SEED make a deeper search.
const RUNS = Number(process.env.PROPERTY_RUNS ?? 25);
const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const CLIENTS = 6;
const PAGE_SIZE = 50;
/** Long enough that nobody is stale, which would hide the verdict of the logs. */
const LONG_INTERVAL = String((3000 * DAY) / SECOND);

const event = fc.record({
  client: fc.nat(CLIENTS - 1),
  target: fc.constantFrom('files', 'files', 'files', 'C:', 'D:'),
  outcome: fc.constantFrom(
    ...['succeeded', 'succeeded', 'warnings', 'issues', 'uncountedIssues'],
    ...['failed', 'failed', 'stopped', 'restore'],
  ),
  pause: fc.constantFrom(0, 0, SECOND, 90 * SECOND, 5 * HOUR, 2 * DAY),
  times: fc.constantFrom(1, 1, 1, 1, 1, 1, 1, 2, 20, 49, 55),
});
const scenario = fc.record({
  clients: fc.array(
    fc.record({
      off: fc.constantFrom(null, null, null, 'file', 'image'),
      logsVisible: fc.constantFrom(true, true, true, false),
    }),
    { minLength: CLIENTS, maxLength: CLIENTS },
  ),
  limitedLogs: fc.boolean(),
  mayBrowse: fc.constantFrom(true, true, false),
  rounds: fc.array(
    fc.record({
      events: fc.array(event, { maxLength: 25, size: 'max' }),
      then: fc.constantFrom('settle', 'settle', 'refreshOnce', 'restart'),
    }),
    { minLength: 1, maxLength: 4 },
  ),
});

const isSuccess = ({ outcome }) =>
  ['succeeded', 'warnings', 'issues', 'uncountedIssues'].includes(outcome);
const logsAnError = ({ outcome }) =>
  ['issues', 'failed', 'stopped', 'restore'].includes(outcome);

/** The truth, from every run of a client in the order they happened. */
function oracle({ runs, off }, now) {
  const lastImage = runs.findLast(r => r.target !== 'files' && isSuccess(r));
  const deciding = ['files', 'C:', 'D:'].map(target =>
    runs.findLast(
      run =>
        run.target === target && (isSuccess(run) || run.outcome === 'failed'),
    ),
  );
  const failures = deciding.filter(
    run =>
      run?.outcome === 'failed' &&
      (off !== (run.target === 'files' ? 'file' : 'image') ||
        run.endedAt > now - 7 * DAY),
  );
  // The app looks for a volume's failure one day behind the last good image.
  const inReach = failures.filter(
    run => run.target === 'files' || run.endedAt > lastImage.startedAt - DAY,
  );
  const unrepaired = failures.flatMap(({ target }) => {
    const own = runs.filter(run => run.target === target);
    return own.slice(own.findLastIndex(isSuccess) + 1);
  });
  const lastFiles = runs.findLast(r => r.target === 'files' && isSuccess(r));
  const hasIssues = off !== 'file' && /issues/i.test(lastFiles.outcome);
  return {
    failures,
    unrepaired,
    allInReach: inReach.length === failures.length,
    mustFail: inReach.length > 0,
    otherwise: hasIssues ? 'issues' : 'healthy',
  };
}

function play(server, member, { target, outcome, pause }) {
  const previous = member.runs.findLast(run => run.outcome !== 'restore');
  // Only a failure ends in no time, so it can tie with the run before and the one after.
  const startedAt = Math.max(
    Date.now() + pause - SECOND,
    previous?.endedAt ?? 0,
  );
  const endedAt = Math.max(
    Date.now() + pause,
    startedAt + (isSuccess({ outcome }) ? SECOND : 0),
  );
  const error = `Cause ${member.runs.length}`;
  jest.setSystemTime(endedAt);
  member.runs.push({ target, outcome, startedAt, endedAt, error });
  server.history.record(member.client, {
    kind: target === 'files' ? 'incr_file' : 'incr_image',
    volume: target,
    outcome: outcome === 'uncountedIssues' ? 'issues' : outcome,
    endedAt,
    durationMs: endedAt - startedAt,
    error,
    ...(outcome === 'uncountedIssues' && {
      text: `0-${endedAt / SECOND}-Backup succeeded\n`,
    }),
  });
}

function buildFleet(server, { clients, limitedLogs, mayBrowse }) {
  const members = clients.map(({ off, logsVisible }) => {
    const intervals = {};
    for (const family of ['file', 'image']) {
      const interval = off === family ? '-1' : LONG_INTERVAL;
      intervals[`incr_${family}`] = intervals[`full_${family}`] = interval;
    }
    const client = server.clients.add({
      intervals,
      lastFileBackupAt: null,
      lastImageBackupAt: null,
    });
    const member = {
      client,
      off,
      runs: [],
      hidden: limitedLogs && !logsVisible,
    };
    for (const target of ['files', 'C:']) {
      play(server, member, { target, outcome: 'succeeded', pause: SECOND });
    }
    return member;
  });
  server.accounts.setRights('admin', {
    status: 'all',
    logs: limitedLogs
      ? members.filter(m => !m.hidden).map(({ client }) => client.id)
      : 'all',
    browse_backups: mayBrowse ? 'all' : 'none',
  });
  return members;
}

function expectVerdict(member, shown, mayBrowse) {
  const { failures, unrepaired, allInReach, mustFail, otherwise } = oracle(
    member,
    Date.now(),
  );
  const unreadable =
    shown.file.logs === 'hidden' || shown.image.logs === 'hidden';
  if (shown.health === 'failed') {
    // Where the latest failure cannot be reached, an earlier one may stand for it.
    const causes = allInReach && !unreadable ? failures : unrepaired;
    for (const failure of [shown.file.failure, shown.image.failure]) {
      if (failure) {
        expect(causes.map(({ error }) => error)).toContain(failure.line);
      }
    }
  } else if (unreadable) {
    const hasExcuse =
      member.hidden ||
      member.runs.filter(logsAnError).length >= PAGE_SIZE ||
      (!mayBrowse &&
        member.runs.some(r => r.target !== 'files' && r.outcome === 'failed'));
    expect(hasExcuse).toBe(true);
    expect(shown.health).toBe(otherwise === 'issues' ? 'issues' : 'unknown');
  } else {
    expect(shown.health).toBe(mustFail ? 'failed' : otherwise);
  }
}

async function check(plan) {
  jest.setSystemTime(NOON);
  const server = await serve();
  const members = buildFleet(server, plan);
  const falselyHealthy = new Set();
  let kept = new Set();
  const onState = ({ clients }) => {
    for (const { report, health } of clients) {
      const member = members[report.id - 1];
      if (health !== 'healthy') {
        kept.delete(report.id);
      } else if (!kept.has(report.id) && oracle(member, Date.now()).mustFail) {
        falselyHealthy.add(report.name);
      }
    }
  };
  let app;
  try {
    for (const { events, then } of plan.rounds) {
      for (const { client, times, ...run } of events) {
        for (let index = 0; index < times; index++) {
          const pause = index === 0 ? run.pause : Math.min(run.pause, SECOND);
          play(server, members[client], { ...run, pause });
        }
      }
      // One refresh may keep the verdict that it began with.
      kept = new Set(app?.state().clients.map(({ report }) => report.id));
      if (then === 'restart') {
        app?.quit();
        app = undefined;
      }
      app ??= await monitorServer(server, onState);
      await app.refresh();
      kept.clear();
      onState(app.state());
      if (then !== 'refreshOnce') {
        await app.refreshUntilSteady();
        for (const member of members) {
          expectVerdict(member, app.client(member.client.name), plan.mayBrowse);
        }
      }
      expect([...falselyHealthy]).toEqual([]);
    }
  } finally {
    app?.quit();
    await server.down();
    asyncStorage.reset();
    keychain.items.clear();
  }
}

test(
  'verdicts equal those from reading every log, or are honestly unknown',
  () =>
    fc.assert(fc.asyncProperty(scenario, check), {
      seed: SEED,
      numRuns: RUNS,
      endOnFailure: true,
    }),
  Math.max(30_000, RUNS * 1000),
);
