import { suggestedPin, type PersonView } from "@smartlock/client";
import { parseWeekly, Refusal, type ScheduleDraft } from "@smartlock/domain";
import { InvalidArgumentError, type Command } from "commander";
import type { Run } from "../device/run";

/** `false` comes from a `--no-` option. */
export interface GrantOptions {
  name?: string;
  contact?: string | false;
  pin?: string | false;
  ble?: string | false;
  from?: string | false;
  to?: string | false;
  weekly?: string[] | false;
  once?: boolean;
}

/** An empty value is refused: a script's unset variable must not give access that never ends. */
export function filled(text: string): string {
  if (text.trim() === "") throw new InvalidArgumentError("It is empty.");
  return text;
}

export function repeated(value: string, earlier: string[] | false | undefined): string[] {
  return [...(earlier || []), value];
}

export function withTimeOptions(command: Command): Command {
  return command
    .option("--from <time>", "when access starts, in door time, such as 2027-03-13T15:00", filled)
    .option("--to <time>", "when it ends; a date alone is the end of that day", filled)
    .option("--once", "the PIN opens one time")
    .option(
      "--weekly <hours>",
      'days and hours, such as "fri 22:00-06:00"; can be repeated',
      repeated
    );
}

export function withClearedTimes(command: Command): Command {
  return command
    .option("--no-from", "start at once")
    .option("--no-to", "never end")
    .option("--no-weekly", "allow every hour")
    .option("--no-once", "allow any number of openings");
}

export function withGrantOptions(command: Command): Command {
  return withTimeOptions(
    command
      .option(
        "--pin <code>",
        '6 to 8 digits, "auto" to generate them, or "instant" for a code that needs no sync',
        filled
      )
      .option("--ble <email>", "the account that may unlock with the app", filled)
      .option("--contact <contact>", "a phone number or an e-mail address")
  );
}

export function requireChange<Changes extends object>(changes: Changes): Changes {
  if (Object.keys(changes).length > 0) return changes;
  throw new Refusal("invalid", "Name something to change. --help lists the options.");
}

/** Undefined leaves a field as it is, and null clears it. */
export function given(option: string | false | undefined): string | null | undefined {
  return option === false ? null : option;
}

export const isInstant = ({ pin }: GrantOptions): boolean =>
  !!pin && pin.trim().toLowerCase() === "instant";

/** "auto" is the PIN that `holder` has, if it can be used here, or else a new one. */
export function chosenPin(
  { client }: Run,
  lockIds: string[],
  { pin, once }: GrantOptions,
  holder?: PersonView
): string | null | undefined {
  const isAuto = pin && pin.trim().toLowerCase() === "auto";
  return isAuto ? suggestedPin(client, once ? undefined : holder, lockIds) : given(pin);
}

/** Only the parts that the options name. */
export function chosenSchedule({ from, to, weekly, once }: GrantOptions): Partial<ScheduleDraft> {
  return {
    ...(from !== undefined && { from: given(from) }),
    ...(to !== undefined && { to: given(to) }),
    ...(weekly !== undefined && { weekly: weekly ? weekly.flatMap(parseWeekly) : [] }),
    ...(once !== undefined && { once }),
  };
}
