import type { Session } from '../../api/session';

/** The next reply may be of a somewhat larger kind than any so far. */
const HEADROOM = 1.25;

/** Limits a refresh's optional calls. Their replies repeat the client list, so they add up. */
export class Budget {
  private calls = 0;
  private bytes = 0;
  private largest = 0;

  constructor(
    private readonly session: Session,
    private readonly limit: { calls: number; bytes: number },
  ) {}

  get allowsMore(): boolean {
    return (
      this.calls < this.limit.calls &&
      this.bytes + this.largest * HEADROOM <= this.limit.bytes
    );
  }

  async spend<T>(call: () => Promise<T>): Promise<T> {
    const before = this.session.received;
    this.calls += 1;
    const result = await call();
    const size = this.session.received - before;
    this.bytes += size;
    this.largest = Math.max(this.largest, size);
    return result;
  }
}
