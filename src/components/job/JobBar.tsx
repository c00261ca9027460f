import type { ReactElement } from 'react';
import type { JobFigures, JobPhase } from '../../rules/jobFigures';
import { ProgressBar } from '../ui/ProgressBar';

const AT_WORK: readonly JobPhase[] = [
  'requested',
  'indexing',
  'finishing',
  'stopping',
];

export function JobBar({
  figures,
  height,
}: {
  figures: JobFigures;
  height?: number;
}): ReactElement {
  const { phase, percent } = figures;
  return (
    <ProgressBar
      // A bar that loses or gains its figure starts afresh instead of gliding from the old one.
      key={percent === null ? 'unknown' : 'known'}
      label="Backup progress"
      percent={percent}
      working={AT_WORK.includes(phase)}
      tone={phase === 'paused' ? 'warning' : 'good'}
      height={height}
    />
  );
}
