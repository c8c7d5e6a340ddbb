/**
 * Keeps a result for as long as the object it was derived from lives. Stored
 * pages are immutable, so an edit recomputes only what its page fed.
 */
export function rememberBy<Source extends object, Derived>(
  derive: (source: Source) => Derived,
): (source: Source) => Derived {
  const results = new WeakMap<Source, Derived>();
  return source => {
    if (!results.has(source)) {
      results.set(source, derive(source));
    }
    return results.get(source) as Derived;
  };
}
