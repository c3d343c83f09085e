/** The initial state of the fakes: query parameters in the preview, an object in tests. */
export type FakeOptions = Record<string, string | undefined>;

/** Returns `options[name]`, which defaults to the first of `allowedValues`. */
export function readOption<const Value extends string>(
  options: FakeOptions,
  name: string,
  allowedValues: readonly [Value, ...Value[]],
): Value {
  const requestedValue = options[name] ?? allowedValues[0];
  const value = allowedValues.find((allowedValue) => allowedValue === requestedValue);
  if (value === undefined) {
    throw new Error(`${name}=${requestedValue} is not one of ${allowedValues.join(', ')}`);
  }
  return value;
}
