/**
 * Returns a value equal to `next` in which every array and plain object that is deeply equal to its counterpart
 * in `previous` is that counterpart.
 */
export function reuseEqualValues(previous, next) {
  const areArrays = Array.isArray(previous) && Array.isArray(next);
  if (!areArrays && !(isPlainObject(previous) && isPlainObject(next))) return next;

  const keys = Object.keys(next);
  const result = areArrays ? [] : {};
  let isEqual = keys.length === Object.keys(previous).length;
  for (const key of keys) {
    result[key] = reuseEqualValues(previous[key], next[key]);
    isEqual &&= key in previous && result[key] === previous[key];
  }
  return isEqual ? previous : result;
}

function isPlainObject(value) {
  return typeof value === 'object' && value !== null && Object.getPrototypeOf(value) === Object.prototype;
}
