import { MINUTE } from '../clock';
import type { Fields } from '../wire';
import type { JobKind } from './plan';

/** Speeds and ETAs add up when polls come at the app's pace. */
const POLL_MS = 2000;
const KEPT_SAMPLES = 19;

const BYTES_PER_MS: Partial<Record<JobKind, number>> = {
  incr_file: 21_300,
  full_file: 54_700,
  incr_image: 62_100,
  full_image: 104_900,
};

export const typicalBytes = (kind: JobKind, polls: number): number =>
  (BYTES_PER_MS[kind] ?? 40_000) * POLL_MS * (polls + 1);

/** The running sum of a speed that swells and sags, but stays positive. */
const distance = (step: number): number =>
  step + 1.1 * Math.sin(step / 4) + 0.3 * Math.sin(step / 1.3);

/** Bytes, speed and ETA of one process, as a function of the polls so far. */
export class Transfer {
  step = 0;
  private readonly totalBytes: number;
  private readonly steps: number;
  private readonly stepsPerSample: number;

  /** It would be complete after `steps`. */
  constructor(totalBytes: number, steps: number) {
    this.totalBytes = totalBytes;
    this.steps = steps;
    // The real server samples every 10 s, which short jobs would never reach.
    this.stepsPerSample = Math.min(5, Math.ceil(steps / 25));
  }

  bytesAt(step: number): number {
    const share = Math.min(1, distance(step) / distance(this.steps));
    return Math.round(this.totalBytes * share);
  }

  fields(): Fields {
    const done = this.bytesAt(this.step);
    const sample = Math.floor(this.step / this.stepsPerSample);
    const past = Math.max(0, Math.min(KEPT_SAMPLES, sample - 1));
    const speed = this.speedAt(sample);
    const left = Math.max(1, this.steps - this.step) * POLL_MS;
    const eta = left < MINUTE ? 61000 : left;
    return {
      pcdone:
        this.totalBytes > 0 ? Math.floor((100 * done) / this.totalBytes) : 100,
      done_bytes: done,
      total_bytes: this.totalBytes,
      eta_ms: speed > 0 ? eta : -this.step * POLL_MS,
      speed_bpms: speed,
      past_speed_bpms: Array.from({ length: past }, (_, index) =>
        this.speedAt(sample - past + index),
      ),
    };
  }

  /** The first sample is always 0. */
  private speedAt(sample: number): number {
    if (sample < 2) {
      return 0;
    }
    const step = sample * this.stepsPerSample;
    const bytes = this.bytesAt(step) - this.bytesAt(step - this.stepsPerSample);
    return Number((bytes / (this.stepsPerSample * POLL_MS)).toPrecision(6));
  }
}
