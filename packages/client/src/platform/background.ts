/** How a part of the client runs work that no user is waiting for. */
export interface BackgroundWork {
  /** False on the command line, where nothing runs by itself: no socket, scan or timer. */
  background: boolean;
  /** Lets `work` finish unawaited. A refusal shows in the state; any other error is reported. */
  detach(work: Promise<unknown>): void;
}
