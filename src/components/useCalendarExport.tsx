import { type ReactNode, useState } from 'react';
import { CalendarExportSheet, type CalendarExportState } from './CalendarExportSheet';
import type { LocalDate } from '../domain/dates/calendarDate';
import { useActions } from '../store/StoreProvider';

/** Render `exportSheet` in the screen: it shows the progress and the result. */
export function useCalendarExport(): {
  exportPlan: (weekStart: LocalDate) => Promise<void>;
  exportSheet: ReactNode;
} {
  const actions = useActions();
  const [current, setCurrent] = useState<{ weekStart: LocalDate; state: CalendarExportState } | null>(null);

  async function exportPlan(weekStart: LocalDate): Promise<void> {
    const setState = (state: CalendarExportState) => setCurrent({ weekStart, state });
    setState({ kind: 'running', completedCount: 0, totalCount: 0 });
    setState(await actions.exportPlan(weekStart, (progress) => setState({ kind: 'running', ...progress })));
  }

  const exportSheet = current && (
    <CalendarExportSheet
      state={current.state}
      onRetry={() => exportPlan(current.weekStart)}
      onClose={() => setCurrent(null)}
    />
  );
  return { exportPlan, exportSheet };
}
