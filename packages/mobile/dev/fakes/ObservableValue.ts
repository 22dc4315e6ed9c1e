import { Emitter, type Unsubscribe } from '../../src/services/emitter';

/** A value that the simulator or a test sets, and that a fake reports. */
export class ObservableValue<Value> {
  private readonly changes = new Emitter<Value>();

  constructor(private value: Value) {}

  get = (): Value => this.value;

  set(value: Value): void {
    this.value = value;
    this.changes.emit(value);
  }

  subscribe = (listener: (value: Value) => void): Unsubscribe =>
    this.changes.subscribe(listener);

  /** Reports the current value, then each change. */
  watch(listener: (value: Value) => void): Unsubscribe {
    listener(this.value);
    return this.subscribe(listener);
  }
}
