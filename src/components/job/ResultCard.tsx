import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration, joinParts } from '../../rules/format';
import { backupTitle, OUTCOME_NOTES, outcomeWord } from '../../rules/jobWords';
import { useJobActions, useStartBlocks } from '../../store/jobs';
import type { ClientReport } from '../../types/client';
import type { Job, JobResult } from '../../types/job';
import { OUTCOME_LOOKS } from '../client/looks';
import { Appear } from '../ui/Appear';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PillButton } from '../ui/PillButton';
import { RoundButton } from '../ui/RoundButton';
import { layout, useCardStyle } from '../ui/surfaces';
import { useStartFlow } from './useStartFlow';

interface Props {
  job: Job;
  result: JobResult;
  report: ClientReport;
  dismissible?: boolean;
  onOpenLog: (logId: number) => void;
  onRetried?: () => void;
}

export function ResultCard({
  job,
  result,
  report,
  dismissible,
  onOpenLog,
  onRetried,
}: Props): ReactElement {
  const { dismiss } = useJobActions();
  const { ask, dialog } = useStartFlow(report, onRetried);
  const isBlocked = useStartBlocks(report)(job.kind) !== null;
  const { outcome, warnings, durationMs, log } = result;
  const { icon, tone } = OUTCOME_LOOKS[outcome];
  const note = result.line ?? OUTCOME_NOTES[outcome];
  const logId = outcome !== 'succeeded' || warnings > 0 ? log?.id : undefined;
  const mayRetry = job.state === 'failed';
  return (
    <Appear style={useCardStyle()} testID="result-card">
      <View style={[layout.row, styles.head]}>
        <Icon name={icon} tone={tone} size={28} />
        <View accessible role="status" aria-live="polite" style={layout.fill}>
          <AppText
            variant="title"
            tone={tone === 'quiet' ? 'text' : tone}
            testID="job-result"
          >
            {outcomeWord(outcome, warnings)}
          </AppText>
          <AppText variant="caption" tone="quiet">
            {joinParts(
              backupTitle(job.kind, job.volume),
              durationMs !== null && `took ${formatDuration(durationMs)}`,
            )}
          </AppText>
        </View>
        {dismissible && (
          <RoundButton
            bare
            icon="xmark"
            label="Dismiss result"
            onPress={() => dismiss(job.key)}
          />
        )}
      </View>
      {!!note && (
        <AppText variant="caption" selectable>
          {note}
        </AppText>
      )}
      {(logId !== undefined || mayRetry) && (
        <View style={layout.wrap}>
          {logId !== undefined && (
            <PillButton
              label="Open log"
              variant="outline"
              onPress={() => onOpenLog(logId)}
              style={layout.share}
            />
          )}
          {mayRetry && (
            <PillButton
              label="Try again"
              icon="rotate-right"
              disabled={isBlocked}
              onPress={() => ask(job.kind)}
              style={layout.share}
            />
          )}
        </View>
      )}
      {dialog}
    </Appear>
  );
}

const styles = StyleSheet.create({ head: { gap: 12 } });
