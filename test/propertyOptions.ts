/** A fixed seed makes every run of a property test check the same inputs. */
export function getPropertyOptions(runCount) {
  return { seed: 20270111, numRuns: runCount };
}
