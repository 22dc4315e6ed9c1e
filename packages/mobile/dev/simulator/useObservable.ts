import { useSyncExternalStore } from 'react';
import type { ObservableValue } from '../fakes/ObservableValue';

export function useObservable<Value>(
  observable: Pick<ObservableValue<Value>, 'get' | 'subscribe'>
): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}
