/** Returns a function that calls `computeValue` once for each input, compared by its JSON text. */
export function memoizeByJson<Input, Value>(computeValue: (input: Input) => Value): (input: Input) => Value {
  const valuesByKey = new Map<string, Value>();
  return (input) => {
    const key = JSON.stringify(input);
    const value = valuesByKey.get(key) ?? computeValue(input);
    valuesByKey.set(key, value);
    return value;
  };
}
