import { access } from "./access";
import { audits } from "./audits";
import { claims } from "./claims";
import { clocks } from "./clocks";
import { connections } from "./connections";
import { convergence } from "./convergence";
import { crashes } from "./crashes";
import { doorUse } from "./doorUse";
import { instantCodes } from "./instantCodes";
import { lockCondition } from "./lockCondition";
import { lockdown } from "./lockdown";
import { ownership } from "./ownership";
import { replacement } from "./replacement";
import { people } from "./people";
import { replays } from "./replays";
import { restores } from "./restores";
import { savedWork } from "./savedWork";
import { stillOpens } from "./stillOpens";

/**
 * A topic is called once for each history, when its locks and devices are set up. It returns any of:
 *
 * - `begin()`: just before the first step, when each lock holds two grants
 * - `steps`: `{ name: [weight, step(history, lock)] }`
 * - `check(lock)`: must hold after every step
 * - `calm()`: ends the topic's faults; may be async
 * - `checkCarried(lock, grants)`: once a gateway or app user has had the lock to itself
 * - `disturb(lock)`: a last fault when all is in sync, which must change nothing
 * - `checkEnd(lock, owners)`: must hold in the end, on the devices that then own the lock
 * - a handler for anything that a step passes to `history.tell`
 */
export const TOPICS = [
  access,
  people,
  doorUse,
  instantCodes,
  lockCondition,
  lockdown,
  ownership,
  replacement,
  connections,
  crashes,
  clocks,
  replays,
  restores,
  claims,
  audits,
  stillOpens,
  convergence,
  savedWork,
];
