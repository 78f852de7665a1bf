import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { CalendarExportResult } from '../store/actions/planActions';
import type { ExportProgress, ExportSummary } from '../store/calendarSync';
import { useActions } from '../store/StoreProvider';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/controls/Button';
import { ProgressBar } from '../ui/feedback/ProgressBar';
import { useAnnouncement } from '../ui/hooks/useAnnouncement';
import { Sheet } from '../ui/overlay/Sheet';
import { Column, Row } from '../ui/Stack';

export type CalendarExportState = CalendarExportResult | ({ kind: 'running' } & ExportProgress);

const SUMMARY_FIELDS = ['added', 'updated', 'removed', 'failed'] as const;

function getTexts(state: CalendarExportState): { title: string; description: string } {
  switch (state.kind) {
    case 'running':
      return {
        title: 'Exporting…',
        description:
          state.totalCount === 0
            ? 'Opening your calendar.'
            : `Event ${state.completedCount} of ${state.totalCount}.`,
      };
    case 'permission-denied':
      return {
        title: 'Calendar access is off',
        description:
          'Whirligig needs full calendar access to add your plan to a calendar of its own and keep it up to date. It never changes your other events.',
      };
    case 'failed':
      return {
        title: 'Couldn’t export',
        description:
          'Whirligig couldn’t open or create its calendar. Check that your phone has a calendar account, then try again.',
      };
    case 'finished':
      if (state.summary.failed > 0)
        return {
          title: 'Partly exported',
          description: 'Some events couldn’t be changed. Trying again makes no duplicates.',
        };
      return {
        title: 'It’s in your calendar',
        description:
          Platform.OS === 'android'
            ? 'If you don’t see it, turn on “Whirligig” in your calendar app’s settings.'
            : 'Look for the calendar named “Whirligig”.',
      };
  }
}

type CalendarExportSheetProps = { state: CalendarExportState; onRetry: () => void; onClose: () => void };

export function CalendarExportSheet({ state, onRetry, onClose }: CalendarExportSheetProps): ReactNode {
  const actions = useActions();
  const { title, description } = getTexts(state);
  const canRetry = state.kind === 'failed' || (state.kind === 'finished' && state.summary.failed > 0);
  useAnnouncement(title);

  function openSettings(): void {
    onClose();
    void actions.openAppSettings();
  }

  return (
    <Sheet title={title} isDismissible={state.kind !== 'running'} onClose={onClose}>
      {state.kind === 'running' && (
        <ProgressBar fraction={state.completedCount / Math.max(1, state.totalCount)} />
      )}
      {state.kind === 'finished' && <SummaryFigures summary={state.summary} />}
      <AppText color="textMuted">{description}</AppText>
      {state.kind === 'permission-denied' && <Button label="Open settings" onPress={openSettings} />}
      {canRetry && <Button label="Try again" icon="refresh" onPress={onRetry} />}
      {state.kind === 'finished' && !canRetry && <Button label="Done" onPress={onClose} />}
    </Sheet>
  );
}

function SummaryFigures({ summary }: { summary: ExportSummary }): ReactNode {
  return (
    <Row
      accessible
      role="img"
      aria-label={SUMMARY_FIELDS.map((field) => `${summary[field]} ${field}`).join(', ')}
    >
      {SUMMARY_FIELDS.map((field) => (
        <Column key={field} flex={1} align="center">
          <AppText variant="title" color={field === 'failed' && summary.failed > 0 ? 'dangerText' : 'text'}>
            {summary[field]}
          </AppText>
          <AppText variant="smallLabel" color="textMuted" maxFontSizeMultiplier={1.15}>
            {field}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
