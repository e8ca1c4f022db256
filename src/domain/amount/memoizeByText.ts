const MAX_ENTRY_COUNT = 5000;

/** Caches a pure function of one string. The cache is emptied when it is full. */
export function memoizeByText<Result extends object | string | number>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const results = new Map<string, Result>();
  return text => {
    let result = results.get(text);
    if (result === undefined) {
      if (results.size >= MAX_ENTRY_COUNT) {
        results.clear();
      }
      result = compute(text);
      results.set(text, result);
    }
    return result;
  };
}
