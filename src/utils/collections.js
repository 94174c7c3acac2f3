export function sumBy(elements, getValue) {
  return elements.reduce((sum, element) => sum + getValue(element), 0);
}

/** Returns a Map from each key to its elements, in input order. */
export function groupBy(elements, getKey) {
  const groups = new Map();
  for (const element of elements) {
    const key = getKey(element);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(element);
  }
  return groups;
}

export function indexById(elements) {
  return new Map(elements.map((element) => [element.id, element]));
}

export function splitIntoChunks(elements, chunkSize) {
  const chunks = [];
  for (let index = 0; index < elements.length; index += chunkSize) {
    chunks.push(elements.slice(index, index + chunkSize));
  }
  return chunks;
}
