import { groupDifferences, type GroupDifference } from "@smartlock/client";
import { usePacedFleet } from "../usePacedFleet";

export function useGroupDifferences(): GroupDifference[] {
  return groupDifferences(usePacedFleet());
}
