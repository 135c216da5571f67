import { router } from "expo-router";
import { keepChoice } from "@/utils/lockChoice";

/** For these locks only, where the plain route offers every group. */
export function openLockdown(lockIds: string[]): void {
  router.push({ pathname: "/lockdown", params: { choice: keepChoice(lockIds) } });
}
