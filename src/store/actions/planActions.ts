import { getWeekStart, type LocalDate } from '../../domain/dates/calendarDate';
import type { LocalDateTime } from '../../domain/dates/localTime';
import { moveBlock, removeBlock } from '../../domain/planning/blockEdits';
import { applyExportOutcome } from '../../domain/planning/calendarEvents';
import { generateDraft, type PlanParameters } from '../../domain/planning/drafts';
import { discardDraft, findSavedPlan, saveDraft } from '../../domain/planning/weekPlans';
import type { PlanBlock, WeekPlan } from '../../domain/schema/plan';
import { createSerialQueue } from '../../storage/serialQueue';
import { type ExportProgress, type ExportSummary, syncPlanToCalendar } from '../calendarSync';
import type { StoreContext } from '../storeContext';

export type CalendarExportResult =
  { kind: 'finished'; summary: ExportSummary } | { kind: 'permission-denied' } | { kind: 'failed' };

export type PlanActions = {
  /** Returns the start of the week that was planned. */
  generatePlan: (parameters: PlanParameters, chosenWeekStart: LocalDate | undefined) => LocalDate;
  moveBlock: (block: PlanBlock, destination: LocalDateTime) => void;
  removeBlock: (block: PlanBlock) => void;
  savePlan: (weekStart: LocalDate) => void;
  discardDraft: (weekStart: LocalDate) => void;
  /** Saves the week's draft, if there is one, and exports the saved plan. */
  exportPlan: (
    weekStart: LocalDate,
    onProgress: (progress: ExportProgress) => void,
  ) => Promise<CalendarExportResult>;
};

export function createPlanActions({
  services,
  stateStore,
  getDocument,
  applyChange,
}: StoreContext): PlanActions {
  // Two concurrent exports would each create the events that neither has found.
  const enqueueExport = createSerialQueue();

  function updatePlans(update: (plans: WeekPlan[]) => WeekPlan[]): void {
    applyChange((document) => ({ ...document, weekPlans: update(document.weekPlans) }));
  }

  async function exportSavedPlan(
    weekStart: LocalDate,
    onProgress: (progress: ExportProgress) => void,
  ): Promise<CalendarExportResult> {
    if (!(await services.calendar.requestPermission())) return { kind: 'permission-denied' };
    const { weekPlans, activities } = getDocument();
    const plan = findSavedPlan(weekPlans, weekStart);
    if (!plan) throw new Error(`No saved plan has weekStart ${weekStart}`);

    const { outcome, summary } = await syncPlanToCalendar(services, {
      plan,
      activities,
      timeZone: services.clock.getTimeZone(),
      onProgress,
    });
    updatePlans((plans) =>
      plans.map((otherPlan) =>
        otherPlan.id === plan.id ? applyExportOutcome(otherPlan, outcome) : otherPlan,
      ),
    );
    return { kind: 'finished', summary };
  }

  return {
    generatePlan(parameters, chosenWeekStart) {
      let plannedWeekStart = getWeekStart(stateStore.getState().now.date);
      applyChange((document, context) => {
        const result = generateDraft(document, parameters, chosenWeekStart, context);
        plannedWeekStart = result.weekStart;
        return result.document;
      });
      return plannedWeekStart;
    },
    moveBlock: (block, destination) =>
      applyChange((document, context) => moveBlock(document, block, destination, context)),
    removeBlock: (block) => applyChange((document, context) => removeBlock(document, block, context)),
    savePlan: (weekStart) => updatePlans((plans) => saveDraft(plans, weekStart)),
    discardDraft: (weekStart) => updatePlans((plans) => discardDraft(plans, weekStart)),
    async exportPlan(weekStart, onProgress) {
      updatePlans((plans) => saveDraft(plans, weekStart));
      try {
        return await enqueueExport(() => exportSavedPlan(weekStart, onProgress));
      } catch (error) {
        services.logger.logError('exportPlan', error);
        return { kind: 'failed' };
      }
    },
  };
}
