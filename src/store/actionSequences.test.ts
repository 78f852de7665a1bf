import fc from 'fast-check';
import { arbitraryActionSequence, runActionSequence } from '../../test/actionSequences';
import { createTestStore } from '../../test/createTestStore';
import { buildDocument } from '../../test/factories';
import { createPickedFile } from '../../test/fakes/fakeServices';
import { hasOverlap } from '../../test/planRules';
import { getPropertyOptions } from '../../test/propertyOptions';
import { findIntegrityViolations } from '../domain/schema/integrity';
import { recomputeStreak } from '../domain/streak/streak';
import { parseDocument } from '../storage/parseDocument';

function assertAfterEachAction(assertState) {
  fc.assert(
    fc.property(arbitraryActionSequence, (sequence) => void runActionSequence(sequence, assertState)),
    getPropertyOptions(60),
  );
}

test('the document loads back unchanged after every action', () => {
  assertAfterEachAction(({ document }) =>
    expect(parseDocument(JSON.stringify(document))).toEqual({ kind: 'parsed', document }),
  );
});

test('no action leaves a duplicate or a dangling reference', () => {
  assertAfterEachAction(({ document }) => expect(findIntegrityViolations(document)).toEqual([]));
});

test('only the last spin is ever open', () => {
  assertAfterEachAction(({ document }) =>
    expect(
      document.spins.slice(0, -1).filter(({ outcome }) => outcome === 'pending' || outcome === 'started'),
    ).toEqual([]),
  );
});

test('no generated or edited plan overlaps', () => {
  assertAfterEachAction(({ document }) =>
    expect(document.weekPlans.filter((plan) => hasOverlap(plan.blocks))).toEqual([]),
  );
});

test('in one time zone, the stored streak equals the one recomputed from the completions', () => {
  assertAfterEachAction(({ document: { streak, completions, settings }, today }) =>
    expect(streak.current).toBe(recomputeStreak(streak, completions, today, settings.restWeekdays).current),
  );
});

test('an export restores to the same document on another install', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryActionSequence, async (sequence) => {
      const source = runActionSequence(sequence);
      await source.actions.exportJson();
      const { notificationPermissionRequested } = source.getDocument().settings;
      const target = createTestStore(buildDocument({ settings: { notificationPermissionRequested } }), {
        now: new Date().toISOString(),
      });
      target.services.device.pickedFile = createPickedFile(source.services.device.sharedTexts[0]);

      await target.actions.replaceDocument((await target.actions.pickImportFile()).document);

      expect(target.getDocument()).toEqual(source.getDocument());
    }),
    getPropertyOptions(40),
  );
});
