export function runConcurrently(count, task) {
  return Promise.all(Array.from({ length: count }, (value, index) => task(index)));
}

export async function runSequentially(count, task) {
  const results = [];
  for (let index = 0; index < count; index += 1) results.push(await task(index));
  return results;
}

/** @returns {Record<number, number>} the number of responses with each status */
export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
