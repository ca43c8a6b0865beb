/** An immutable record with change listeners. `get` and `subscribe` fit `useSyncExternalStore`. */
export class ObservableState<State extends object> {
  private readonly listeners = new Set<() => void>();

  constructor(private state: State) {}

  get = (): State => this.state;

  update = (changes: Partial<State>): void => {
    this.state = {...this.state, ...changes};
    this.listeners.forEach(listener => listener());
  };

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
