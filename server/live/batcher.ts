/**
 * Works through items in order, one batch at a time. What arrives during a batch joins the next, so
 * an idle server adds no delay and a busy one runs few statements. `work` must not reject.
 */
export class Batcher<Item> {
  private waiting: Item[] = [];
  private running: Promise<void> | undefined;

  constructor(private readonly work: (items: Item[]) => Promise<void>) {}

  add(item: Item): void {
    this.waiting.push(item);
    this.running ??= this.drain();
  }

  async finished(): Promise<void> {
    await this.running;
  }

  private async drain(): Promise<void> {
    // Lets the other items of this tick arrive.
    await Promise.resolve();
    while (this.waiting.length > 0) await this.work(this.waiting.splice(0));
    this.running = undefined;
  }
}
