// Two thousand ids would make an address too long for a server, so a route names a choice instead.
const choices: string[][] = [];

/** Gives the `choice` parameter of a route that works on these locks. */
export function keepChoice(lockIds: string[]): number {
  return choices.push(lockIds) - 1;
}

export function chosenLockIds(choice: string | undefined): string[] {
  return choices[Number(choice)] ?? [];
}
