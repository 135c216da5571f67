import { KeyOffer } from "../device";
import { Challenges } from "./challenges";
import { Credentials } from "./credentials";
import { Bolt } from "./bolt";
import { Enrolments } from "./enrolments";
import { Grants } from "./grants";
import { Keypad } from "./keypad";
import { LockMemory } from "./memory";
import type { LockPorts } from "./ports";
import { ReplyCounters } from "./replyCounters";
import { LockTime } from "./time";

export interface LockParts {
  ports: LockPorts;
  memory: LockMemory;
  time: LockTime;
  offer: KeyOffer;
  challenges: Challenges;
  credentials: Credentials;
  enrolments: Enrolments;
  grants: Grants;
  bolt: Bolt;
  keypad: Keypad;
  counters: ReplyCounters;
}

export function assemble(ports: LockPorts): LockParts {
  const memory = new LockMemory(ports);
  const time = new LockTime(ports, memory);
  const credentials = new Credentials(memory, time);
  const enrolments = new Enrolments(ports, memory, time, credentials);
  const grants = new Grants(memory, time, credentials);
  const bolt = new Bolt(ports.clock, memory, time, credentials, enrolments);
  const keypad = new Keypad(ports.clock, memory, time, grants, bolt);
  const offer = new KeyOffer(ports, memory.secret);
  const challenges = new Challenges(ports);
  const counters = new ReplyCounters(memory);
  return {
    ports,
    memory,
    time,
    offer,
    challenges,
    credentials,
    enrolments,
    grants,
    bolt,
    keypad,
    counters,
  };
}
