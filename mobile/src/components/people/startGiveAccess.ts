import { router } from "expo-router";
import { keepChoice } from "@/utils/lockChoice";

/** Opens "Give access" with these locks chosen. */
export function startGiveAccess(lockIds: string[]): void {
  router.push({ pathname: "/give-access", params: { choice: keepChoice(lockIds) } });
}
