// Orders asynchronous calls to a native library.

type Operation = () => Promise<void>;

/** Returns a function that runs an operation once the earlier ones have settled. */
export function createSerialQueue(): (operation: Operation) => Promise<void> {
  let lastResult: Promise<void> = Promise.resolve();
  return operation => {
    lastResult = lastResult.then(operation, operation);
    return lastResult;
  };
}
