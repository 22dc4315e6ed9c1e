// A list of listeners for one kind of value.

export type Unsubscribe = () => void;

export class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(value: Value): void {
    this.listeners.forEach(listener => listener(value));
  }
}
