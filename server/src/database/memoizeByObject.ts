/**
 * Calls `create` once for each `key`, such as a database. Hot queries use it with Drizzle's `prepare`, because
 * building and planning them costs more than running them.
 */
export function memoizeByObject<TKey extends object, TValue>(
  create: (key: TKey) => TValue,
): (key: TKey) => TValue {
  const valuesByKey = new WeakMap<TKey, TValue>();
  return (key) => {
    const value = valuesByKey.get(key) ?? create(key);
    valuesByKey.set(key, value);
    return value;
  };
}
