import type { Setup } from '../../domain/schema/activity';
import {
  activateSetup,
  addSetupFromWheel,
  deleteSetup,
  duplicateSetup,
  setDailyLimit,
  updateSetup,
} from '../../domain/setups/setups';
import { addStarterSet, type StarterSet } from '../../domain/setups/starterSets';
import type { StoreContext } from '../storeContext';

export type SetupActions = {
  activateSetup: (setupId: string | null) => void;
  addSetupFromWheel: (name: string) => void;
  addStarterSet: (starterSet: StarterSet) => void;
  updateSetup: (setupId: string, changes: Partial<Omit<Setup, 'id'>>) => void;
  duplicateSetup: (setupId: string) => void;
  deleteSetup: (setupId: string) => void;
  setDailyLimit: (dailyLimit: number) => void;
};

export function createSetupActions({ applyChange }: StoreContext): SetupActions {
  return {
    activateSetup: (setupId) => applyChange((document, context) => activateSetup(document, setupId, context)),
    addSetupFromWheel: (name) =>
      applyChange((document, context) => addSetupFromWheel(document, name, context)),
    addStarterSet: (starterSet) =>
      applyChange((document, context) => addStarterSet(document, starterSet, context)),
    updateSetup: (setupId, changes) => applyChange((document) => updateSetup(document, setupId, changes)),
    duplicateSetup: (setupId) =>
      applyChange((document, context) => duplicateSetup(document, setupId, context)),
    deleteSetup: (setupId) => applyChange((document) => deleteSetup(document, setupId)),
    setDailyLimit: (dailyLimit) => applyChange((document) => setDailyLimit(document, dailyLimit)),
  };
}
