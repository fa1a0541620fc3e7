export function appendToBucket<Key, Item>(buckets: Map<Key, Item[]>, key: Key, item: Item): void {
  const bucket = buckets.get(key);
  if (bucket) {
    bucket.push(item);
  } else {
    buckets.set(key, [item]);
  }
}
