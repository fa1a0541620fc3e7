/** Caches every result for the lifetime of the returned function. */
export function memoizeByKey<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const valueByKey = new Map<Key, Value>();
  return (key) => {
    const cachedValue = valueByKey.get(key);
    if (cachedValue !== undefined || valueByKey.has(key)) {
      return cachedValue as Value;
    }
    const value = computeValue(key);
    valueByKey.set(key, value);
    return value;
  };
}
