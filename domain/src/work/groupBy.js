/**
 * `Map.groupBy`, which Hermes and Node.js 20 lack.
 * @returns {Map<unknown, object[]>} keys and members are in the order of `values`
 */
export function groupBy(values, getKey) {
  const groups = new Map();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}
