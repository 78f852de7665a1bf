import { getItemAt } from '../collections';
import { MAX_RESPINS } from '../limits';
import type { AppDocument } from '../schema/document';
import type { Spin } from '../schema/history';

export function getPendingSpin(spins: readonly Spin[]): Spin | undefined {
  const lastSpin = spins.at(-1);
  return lastSpin?.outcome === 'pending' ? lastSpin : undefined;
}

/** A pending result or a running timer blocks a new spin and a planned block. */
export function hasOpenActivity(document: AppDocument): boolean {
  return document.focusSession !== null || getPendingSpin(document.spins) !== undefined;
}

/** The activities that respins rejected during the current pick, latest first. */
export function getRejectedActivityIds(spins: readonly Spin[]): string[] {
  const activityIds: string[] = [];
  const firstIndex = spins.length - (getPendingSpin(spins) ? 2 : 1);
  for (let index = firstIndex; spins[index]?.outcome === 'respun'; index--) {
    activityIds.push(getItemAt(spins, index).activityId);
  }
  return activityIds;
}

export function countRemainingRespins(spins: readonly Spin[]): number {
  return Math.max(0, MAX_RESPINS - getRejectedActivityIds(spins).length);
}

/** Searches from the end, where the open spin is. A `spinId` of `null` changes nothing. */
export function updateSpin(spins: Spin[], spinId: string | null, changes: Partial<Spin>): Spin[] {
  const index = spinId === null ? -1 : spins.findLastIndex((spin) => spin.id === spinId);
  if (index === -1) return spins;
  const updatedSpins = spins.slice();
  updatedSpins[index] = { ...getItemAt(spins, index), ...changes };
  return updatedSpins;
}

export function updatePendingSpin(document: AppDocument, changes: Partial<Spin>): AppDocument {
  const spin = getPendingSpin(document.spins);
  return spin ? { ...document, spins: updateSpin(document.spins, spin.id, changes) } : document;
}

export function autoSkipPendingSpin(document: AppDocument): AppDocument {
  return updatePendingSpin(document, { outcome: 'skipped', autoSkipped: true });
}

export function autoSkipPendingSpinOf(document: AppDocument, activityId: string): AppDocument {
  return getPendingSpin(document.spins)?.activityId === activityId ? autoSkipPendingSpin(document) : document;
}
