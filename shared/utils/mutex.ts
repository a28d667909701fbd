/** Makes a runner whose tasks each start when the one before has ended. */
export function createMutex() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
