import type { Device, Unsubscribe } from '../device/types';
import { SECOND } from '../rules/time';
import { Ticker } from './ticker';

const REFRESH_PERIOD = 15 * SECOND;
const JOB_POLL_PERIOD = 2 * SECOND;

interface PollingTasks {
  refresh(): Promise<unknown>;
  pollJobs(): Promise<unknown>;
  onResume(): void;
  onPause(): void;
}

/** Polls while anything watches, the app is in front and there is a network. */
export class Polling {
  readonly refreshes: Ticker;
  readonly jobPolls: Ticker;

  private readonly subscriptions: Unsubscribe[];
  private watchers = 0;
  private on = false;
  private closed = false;

  constructor(
    private readonly device: Pick<Device, 'connected' | 'inFront'>,
    private readonly tasks: PollingTasks,
  ) {
    this.refreshes = new Ticker(REFRESH_PERIOD, tasks.refresh);
    this.jobPolls = new Ticker(JOB_POLL_PERIOD, tasks.pollJobs);
    this.subscriptions = [device.connected, device.inFront].map(signal =>
      signal.subscribe(() => this.update()),
    );
  }

  watch(): Unsubscribe {
    this.watchers += 1;
    this.update();
    return () => {
      this.watchers -= 1;
      this.update();
    };
  }

  close(): void {
    this.closed = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.update();
  }

  private update(): void {
    const { connected, inFront } = this.device;
    const on =
      !this.closed &&
      this.watchers > 0 &&
      inFront.current() &&
      connected.current();
    if (on === this.on) {
      return;
    }
    this.on = on;
    if (on) {
      this.tasks.onResume();
    } else {
      this.tasks.onPause();
    }
    this.jobPolls.setOn(on);
    this.refreshes.setOn(on);
  }
}
