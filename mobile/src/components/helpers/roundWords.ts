import type { RoundView } from "@smartlock/client";
import { countOf } from "@/utils/countOf";

export const visitsLeft = ({ stops }: RoundView): number =>
  stops.filter(({ needs_visit }) => needs_visit).length;

export function describeVisits(left: number): string {
  if (left === 0) return "No door needs a visit";
  return `${countOf(left, "door")} ${left === 1 ? "needs" : "need"} a visit`;
}
