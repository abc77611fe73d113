/** Calls `create` once per key object, and releases the result together with the key. */
export function memoizeWeakly<Key extends object, Value extends object>(
  create: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new WeakMap<Key, Value>();
  return (key) => {
    const value = valuesByKey.get(key) ?? create(key);
    valuesByKey.set(key, value);
    return value;
  };
}
