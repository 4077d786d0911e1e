/** Caches the results of `compute` by `getKey`, which by default is the argument's identity. */
export function memoize<Argument, Result>(
  compute: (argument: Argument) => Result,
  getKey: (argument: Argument) => unknown = (argument) => argument,
): (argument: Argument) => Result {
  const resultsByKey = new Map<unknown, Result>();
  return (argument) => {
    const key = getKey(argument);
    const result = resultsByKey.get(key) ?? compute(argument);
    resultsByKey.set(key, result);
    return result;
  };
}
