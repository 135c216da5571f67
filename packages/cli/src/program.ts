import { Command } from "commander";
import { version } from "../package.json";
import { addAccessCommands } from "./commands/access";
import { addAccountCommands } from "./commands/account";
import { addDeleteAccountCommand } from "./commands/deleteAccount";
import { addDoorCommands } from "./commands/doors";
import { addGatewayCommands } from "./commands/gateways";
import { addGrantCommands } from "./commands/grants";
import { addGroupCommands } from "./commands/groups";
import { addHelperCommands } from "./commands/helpers";
import { addHostingCommands } from "./commands/hosting";
import { addLockdownCommands } from "./commands/lockdown";
import { addLockCommands } from "./commands/locks";
import { addLogCommand } from "./commands/logs";
import { addPassCommands } from "./commands/passes";
import { addPeopleCommands } from "./commands/people";
import { addTagCommands } from "./commands/tags";
import { addTransferCommands } from "./commands/transfers";
import { printable } from "./output/terminal";

const SETTINGS_HELP = `
Settings for managing locks:
  SMARTLOCK_SERVER         the server's address (default: http://127.0.0.1:8787)
  SMARTLOCK_PROFILE        the folder of this device (default: ~/.config/smartlock)
  SMARTLOCK_PASSWORD       the account's password, in place of a prompt
  SMARTLOCK_NEW_PASSWORD   for "change-password" and "lost-phone start", likewise
  SMARTLOCK_RADIO          a simulator's URL to use as Bluetooth (default: off)
  SMARTLOCK_WIFI_PASSWORD  for "gateways link", in place of a prompt

A change is saved, delivered if it can be, and exits 0 even if it is left waiting.
A refusal exits 1. LOCK is a name, an id or a hardware ID.
PERSON is an id, or a name that only one person has.`;

export function createProgram(): Command {
  const program = new Command("smartlock")
    .description("Manage a fleet of Bluetooth locks.")
    .version(version)
    .option("--json", "print records as JSON")
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({ outputError: (message, write) => write(printable(message)) })
    .showHelpAfterError("Add --help to see how the command is used.")
    .addHelpText("after", SETTINGS_HELP);

  addHostingCommands(program.commandsGroup("Running a server:"));
  program.commandsGroup("Managing locks:");
  addAccountCommands(program);
  addLockCommands(program);
  addGroupCommands(program);
  addPeopleCommands(program);
  addPassCommands(program);
  addTagCommands(program);
  addGrantCommands(program);
  addTransferCommands(program);
  addAccessCommands(program);
  addHelperCommands(program);
  addGatewayCommands(program);
  addDoorCommands(program);
  addLockdownCommands(program);
  addLogCommand(program);
  addDeleteAccountCommand(program);
  return program.helpCommand(false);
}
