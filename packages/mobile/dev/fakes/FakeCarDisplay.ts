import type {
  CarAction,
  CarDisplay,
  CarDisplayState,
} from '../../src/services/device/carDisplay';
import { Emitter, type Unsubscribe } from '../../src/services/emitter';
import { ObservableValue } from './ObservableValue';

export class FakeCarDisplay implements CarDisplay {
  readonly state = new ObservableValue<CarDisplayState | null>(null);
  readonly actions = new Emitter<CarAction>();

  showState(state: CarDisplayState): void {
    this.state.set(state);
  }

  subscribeToActions(listener: (action: CarAction) => void): Unsubscribe {
    return this.actions.subscribe(listener);
  }
}
