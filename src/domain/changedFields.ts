function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Returns the fields of `current` that differ from `initial`. Editors save only these, so that
 * a change pulled from another device during editing is not overwritten. An object value keeps
 * the keys that only `initial` has, because a newer app version wrote them.
 */
export function pickChangedFields<Fields extends object>(
  initial: NoInfer<Fields>,
  current: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key in current) {
    const initialValue = initial[key];
    const currentValue = current[key];
    const value =
      isObject(initialValue) && isObject(currentValue)
        ? { ...initialValue, ...currentValue }
        : currentValue;
    if (JSON.stringify(value) !== JSON.stringify(initialValue)) changedFields[key] = value;
  }
  return changedFields;
}
