/** A set of listeners for one kind of event. */
export class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  /** Returns the unsubscribe function. */
  subscribe(listener: (value: Value) => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(value: Value): void {
    [...this.listeners].forEach(listener => listener(value));
  }
}
