/** Caches every result for the lifetime of the returned function. */
export function memoizeByKey<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const valueByKey = new Map<Key, Value>();
  return (key) => {
    if (!valueByKey.has(key)) {
      valueByKey.set(key, computeValue(key));
    }
    return valueByKey.get(key) as Value;
  };
}
