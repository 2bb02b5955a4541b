import { calculateDistanceM } from './distance';

export const STANDSTILL_RADIUS_M = 150;
const STANDSTILL_DURATION_MS = 180_000;

/** @param {import('./mileage').Fix[]} run in time order */
export function isStandstill(run) {
  const [first, last] = [run[0], run[run.length - 1]];
  return last.timeMs - first.timeMs >= STANDSTILL_DURATION_MS && calculateDistanceM(first, last) <= STANDSTILL_RADIUS_M;
}

/**
 * Streaming filter that reduces a standstill to its first and last fix, because GPS drift is not distance.
 * It buffers at most STANDSTILL_DURATION_MS of fixes, so the work per fix does not grow with the track.
 *
 * @param {(fix: import('./mileage').Fix) => void} onFixFinalized Receives, in order, each fix that no later one can remove.
 */
export function createStandstillFilter(onFixFinalized) {
  let run = [];

  function addFix(fix) {
    if (run.length === 0 || calculateDistanceM(run[0], fix) <= STANDSTILL_RADIUS_M) {
      run.push(fix);
      if (isStandstill(run)) run = [run[0], fix];
      return;
    }
    // After a run that was too short, each of its later fixes can still be the start of a standstill.
    const finalizedFixes = run.splice(0, isStandstill(run) ? run.length : 1);
    const remainingFixes = [...run, fix];
    run = [];
    finalizedFixes.forEach((finalizedFix) => onFixFinalized(finalizedFix));
    remainingFixes.forEach(addFix);
  }

  return {
    addFix,
    getBufferedFixes: () => run,
    clearBuffer() {
      run = [];
    },
  };
}
