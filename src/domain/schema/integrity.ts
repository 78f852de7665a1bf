import type { AppDocument } from './document';
import { getPendingSpin } from '../wheel/spins';

/** `path` locates the value in the document, for example `['activities', 2, 'categoryId']`. */
export type IntegrityViolation = { kind: 'duplicate' | 'dangling-reference'; path: (string | number)[] };

type Path = IntegrityViolation['path'];

const COLLECTION_KEYS = [
  'activities',
  'categories',
  'tags',
  'setups',
  'spins',
  'completions',
  'weekPlans',
] as const;

function listIds(items: readonly { id: string }[]): string[] {
  return items.map((item) => item.id);
}

function findDuplicates(values: readonly string[], arrayPath: Path, field: string): IntegrityViolation[] {
  const seenValues = new Set<string>();
  const index = values.findIndex((value) => {
    const isDuplicate = seenValues.has(value);
    seenValues.add(value);
    return isDuplicate;
  });
  return index === -1 ? [] : [{ kind: 'duplicate', path: [...arrayPath, index, field] }];
}

function findDanglingReferences(
  references: readonly (string | null)[],
  ids: ReadonlySet<string>,
  path: Path,
): IntegrityViolation[] {
  return references.every((id) => id === null || ids.has(id)) ? [] : [{ kind: 'dangling-reference', path }];
}

/** Checks the rules that span entities. Closed spins and completions may refer to deleted activities. */
export function findIntegrityViolations(document: AppDocument): IntegrityViolation[] {
  const activityIds = new Set(listIds(document.activities));
  const categoryIds = new Set(listIds(document.categories));
  const tagIds = new Set(listIds(document.tags));
  const setupIds = new Set(listIds(document.setups));
  const planKeys = document.weekPlans.map((plan) => `${plan.weekStart} ${plan.status === 'draft'}`);

  return [
    ...COLLECTION_KEYS.flatMap((key) => findDuplicates(listIds(document[key]), [key], 'id')),
    ...findDuplicates(planKeys, ['weekPlans'], 'weekStart'),
    ...document.activities.flatMap((activity, index) => [
      ...findDanglingReferences([activity.categoryId], categoryIds, ['activities', index, 'categoryId']),
      ...findDanglingReferences(activity.tagIds, tagIds, ['activities', index, 'tagIds']),
    ]),
    ...document.setups.flatMap((setup, index) => [
      ...findDanglingReferences(setup.activityIds, activityIds, ['setups', index, 'activityIds']),
      ...findDanglingReferences(setup.requiredIds, activityIds, ['setups', index, 'requiredIds']),
    ]),
    ...document.weekPlans.flatMap((plan, index) => [
      ...findDuplicates(listIds(plan.blocks), ['weekPlans', index, 'blocks'], 'id'),
      ...(['goals', 'blocks'] as const).flatMap((key) =>
        findDanglingReferences(
          plan[key].map((item) => item.activityId),
          activityIds,
          ['weekPlans', index, key],
        ),
      ),
    ]),
    ...findDanglingReferences([getPendingSpin(document.spins)?.activityId ?? null], activityIds, [
      'spins',
      document.spins.length - 1,
      'activityId',
    ]),
    ...findDanglingReferences([document.settings.activeSetupId], setupIds, ['settings', 'activeSetupId']),
    ...findDanglingReferences([document.focusSession?.activityId ?? null], activityIds, [
      'focusSession',
      'activityId',
    ]),
  ];
}
