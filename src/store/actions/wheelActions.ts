import type { WheelFilter } from '../../domain/schema/settings';
import { getToday, updateSettings } from '../../domain/settings';
import {
  excludeActivityToday,
  includeActivityToday,
  pickActivity,
  repickActivity,
  skipPendingSpin,
} from '../../domain/wheel/pick';
import { getPendingSpin } from '../../domain/wheel/spins';
import type { DocumentChange, StoreContext } from '../storeContext';

const STOP_FRACTION_STEPS = 1000;

export type WheelActions = {
  pullLever: () => void;
  respinWheel: () => void;
  revealResult: () => void;
  skipResult: () => void;
  excludeActivityToday: (activityId: string) => void;
  includeActivityToday: (activityId: string) => void;
  setWheelFilter: (filter: Omit<WheelFilter, 'date'> | null) => void;
};

export function createWheelActions({
  services,
  stateStore,
  getDocument,
  applyChange,
}: StoreContext): WheelActions {
  function startSpin(pick: DocumentChange): void {
    const previousSpin = getPendingSpin(getDocument().spins);
    applyChange(pick);
    const spin = getPendingSpin(getDocument().spins);
    if (!spin || spin === previousSpin) return;
    stateStore.setState({
      isSpinning: true,
      stopFraction: services.getRandomInteger(STOP_FRACTION_STEPS) / STOP_FRACTION_STEPS,
    });
  }

  return {
    pullLever: () => startSpin(pickActivity),
    respinWheel() {
      if (!stateStore.getState().isSpinning) startSpin(repickActivity);
    },
    revealResult: () => stateStore.setState({ isSpinning: false }),
    skipResult: () => applyChange(skipPendingSpin),
    excludeActivityToday: (activityId) =>
      applyChange((document, context) => excludeActivityToday(document, activityId, context)),
    includeActivityToday: (activityId) =>
      applyChange((document) => includeActivityToday(document, activityId)),
    setWheelFilter: (filter) =>
      applyChange((document, context) =>
        updateSettings(document, { wheelFilter: filter && { ...filter, date: getToday(document, context) } }),
      ),
  };
}
