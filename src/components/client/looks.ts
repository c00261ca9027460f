import type { ClientStatus, Health } from '../../types/client';
import type { JobOutcome } from '../../types/job';
import type { Tone } from '../../theme/palette';
import type { IconName } from '../ui/Icon';

/** Each state has its own shape as well as a colour. */
export interface Look {
  icon: IconName;
  tone: Tone;
}

export const STATUS_TONES: Record<ClientStatus, Tone> = {
  failed: 'failed',
  backingUp: 'running',
  offline: 'quiet',
  onlineIdle: 'good',
  unregistered: 'unregistered',
};

export const HEALTH_LOOKS: Record<Health, Look> = {
  failed: { icon: 'circle-xmark', tone: 'failed' },
  stale: { icon: 'triangle-exclamation', tone: 'warning' },
  issues: { icon: 'circle-exclamation', tone: 'warning' },
  unknown: { icon: 'circle-question', tone: 'quiet' },
  checking: { icon: 'hourglass-half', tone: 'quiet' },
  healthy: { icon: 'circle-check', tone: 'good' },
  off: { icon: 'circle-minus', tone: 'quiet' },
};

export const OUTCOME_LOOKS: Record<JobOutcome, Look> = {
  succeeded: HEALTH_LOOKS.healthy,
  issues: HEALTH_LOOKS.issues,
  failed: HEALTH_LOOKS.failed,
  unknown: HEALTH_LOOKS.unknown,
  stopped: { icon: 'circle-stop', tone: 'quiet' },
  notStarted: { icon: 'ban', tone: 'failed' },
};

export const FAMILY_ICONS = { file: 'folder', image: 'hard-drive' } as const;
