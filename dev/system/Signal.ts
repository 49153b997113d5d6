/** A list of listeners. Its members work unbound. */
export class Signal<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  subscribe = (listener: (value: Value) => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit = (value: Value): void => {
    for (const listener of [...this.listeners]) listener(value);
  };
}
