import { router } from "expo-router";

// Two thousand ids would make an address too long for a server, so the route names a choice instead.
const choices: string[][] = [];

/** Opens "Give access" with these locks chosen. */
export function startGiveAccess(lockIds: string[]): void {
  router.push({ pathname: "/give-access", params: { choice: choices.push(lockIds) - 1 } });
}

export function chosenLockIds(choice: string | undefined): string[] {
  return choices[Number(choice)] ?? [];
}
