/** Runs jobs one at a time, in the order they were given. A job that fails does not stop the next. */
export function createMutex() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Result | Promise<Result>): Promise<Result> => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}

/** Runs one at a time. All calls made during a run share one further run, which sees what they changed. */
export function coalesce(job: () => Promise<void>): () => Promise<void> {
  const runExclusive = createMutex();
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= runExclusive(() => {
      waiting = null;
      return job();
    }));
}
