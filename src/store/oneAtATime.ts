/**
 * Runs passes of a job in turn. Calls made during a pass share one more pass
 * after it, and each call's promise settles when its pass has ended.
 */
export function oneAtATime(pass: () => Promise<void>): () => Promise<void> {
  let latest = Promise.resolve();
  let waiting = false;
  const begin = () => {
    waiting = false;
    return pass();
  };
  return () => {
    if (!waiting) {
      waiting = true;
      latest = latest.then(begin, begin);
    }
    return latest;
  };
}
