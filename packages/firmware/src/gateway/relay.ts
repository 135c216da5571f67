import { openLink, type Clock, type Link, type Radio } from "@smartlock/protocol";
import pLimit, { type LimitFunction } from "p-limit";

/** The server's next message usually follows at once, and connecting costs more than waiting. */
const LINGER_MS = 2000;

interface Line {
  inTurn: LimitFunction;
  link: Link | null;
  cancelHangUp(): void;
}

/** One link to each lock, carrying one message at a time. Locks do not wait for each other. */
export class Relay {
  private readonly lines = new Map<string, Line>();
  private isClosed = false;

  constructor(
    private readonly radio: Radio,
    private readonly clock: Clock
  ) {}

  /** `onReply` gets null if the lock gave no reply. */
  send(hardwareId: string, message: Uint8Array, onReply: (reply: Uint8Array | null) => void): void {
    const line = this.lineTo(hardwareId);
    void line.inTurn(async () => onReply(await this.exchange(hardwareId, line, message)));
  }

  /** Runs once the replies that are now awaited from the lock have been passed on. */
  afterReplies(hardwareId: string, run: () => void): void {
    const line = this.lines.get(hardwareId);
    if (line) void line.inTurn(run);
    else run();
  }

  close(): void {
    this.isClosed = true;
    for (const line of this.lines.values()) hangUp(line);
  }

  private lineTo(hardwareId: string): Line {
    const line = this.lines.get(hardwareId) ?? { inTurn: pLimit(1), link: null, cancelHangUp() {} };
    this.lines.set(hardwareId, line);
    return line;
  }

  private async exchange(
    hardwareId: string,
    line: Line,
    message: Uint8Array
  ): Promise<Uint8Array | null> {
    if (this.isClosed) return null;
    line.cancelHangUp();
    try {
      const link = (line.link ??= await this.open(hardwareId, line));
      const reply = this.isClosed ? null : await link.exchange(message);
      if (this.isClosed) hangUp(line);
      else line.cancelHangUp = this.clock.after(LINGER_MS, () => hangUp(line));
      return reply;
    } catch {
      hangUp(line);
      return null;
    }
  }

  /** Forgets a link that ends while idle, so that the next message does not fail on it. */
  private open(hardwareId: string, line: Line): Promise<Link> {
    const connect: Radio["connect"] = (id, listener) =>
      this.radio.connect(id, {
        packet: listener.packet,
        closed() {
          line.link = null;
          listener.closed();
        },
      });
    return openLink({ ...this.radio, connect }, hardwareId, this.clock);
  }
}

function hangUp(line: Line): void {
  line.cancelHangUp();
  line.link?.close();
  line.link = null;
}
