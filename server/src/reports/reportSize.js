// About 25 pages, whose layout takes 2 seconds.
const MAX_SMALL_SUMMARY_LENGTH = 100_000;

/** A large report is mailed and rendered in a queue of its own, so that it delays no ordinary one. */
export function isLargeReport({ workSummary }) {
  return JSON.stringify(workSummary).length > MAX_SMALL_SUMMARY_LENGTH;
}
