/** A carrier fetches only the frames parked since its last fetch, and checks the result by a digest. */
import type { ParkedFrame } from "@smartlock/domain";
import { hashSecret } from "./keys";

export const framesDigest = (frames: ParkedFrame[]): string =>
  hashSecret(
    JSON.stringify(
      frames.map(({ id, own, still_opens, lockdown, tried }) => [
        id,
        own,
        still_opens,
        lockdown,
        tried,
      ])
    )
  );

export const newestPosition = (frames: ParkedFrame[]): number =>
  Math.max(0, ...frames.map(({ position = 0 }) => position));

/** Key changes have no position, and always come. */
export const framesAfter = (frames: ParkedFrame[], after: number): ParkedFrame[] =>
  frames.filter(({ position = Infinity }) => position > after);

/** What the server's list most likely is now: a new frame takes the place of its subject's old ones. */
export function withNewFrames(carried: ParkedFrame[], fresh: ParkedFrame[]): ParkedFrame[] {
  const replaced = new Set(fresh.map(({ subject }) => subject));
  const kept = carried.filter(({ subject }) => subject && !replaced.has(subject));
  const isKeyChange = ({ kind }: ParkedFrame): boolean => kind === "key";
  return [...fresh.filter(isKeyChange), ...kept, ...fresh.filter((frame) => !isKeyChange(frame))];
}
