/** A queue with one consumer, who waits for items. */
export class AsyncQueue<Item> {
  private readonly items: Item[] = [];
  private isClosed = false;
  private notifyConsumer?: () => void;

  addItem(item: Item): void {
    this.items.push(item);
    this.notifyConsumer?.();
  }

  close(): void {
    this.isClosed = true;
    this.notifyConsumer?.();
  }

  /** Resolves to undefined after `timeoutMs`, or at once if the queue is closed and empty. */
  async takeItem(timeoutMs: number): Promise<Item | undefined> {
    if (this.items.length === 0 && !this.isClosed) {
      await new Promise<void>(resolve => {
        const timer = setTimeout(resolve, timeoutMs);
        this.notifyConsumer = () => {
          clearTimeout(timer);
          resolve();
        };
      });
    }
    return this.items.shift();
  }
}
