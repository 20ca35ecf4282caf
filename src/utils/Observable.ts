/** An immutable snapshot with listeners, in the shape that `useSyncExternalStore` takes. */
export class Observable<Snapshot> {
  private readonly listeners = new Set<() => void>();

  constructor(private snapshot: Snapshot) {}

  readonly getSnapshot = (): Snapshot => this.snapshot;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected updateSnapshot(changes: Partial<Snapshot>): void {
    this.snapshot = {...this.snapshot, ...changes};
    for (const listener of this.listeners) listener();
  }
}
