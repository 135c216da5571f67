import {
  isExpired,
  layersOf,
  newestRegister,
  nextStamp,
  scheduleOf,
  stampDevice,
  stampIn,
  ZERO_STAMP,
  type GrantRecord,
  type Method,
  type PersonRecord,
  type RegisterName,
  type Registers,
  type RegisterValue,
  type Schedule,
  type Stamp,
  type SwitchField,
} from "@smartlock/domain";
import { canReach } from "../rules/copyCredentials";
import { grantPlaces, isStanding, type GrantPlace } from "../rules/copyToGrants";
import type { ActionContext } from "./context";
import type { PinIndex } from "./pins";

type Layer = { fields: Registers };

/** Other stamps of a grant under which a register may have been copied. */
const ALSO_COPIED_AS: Partial<Record<RegisterName, string>> = {
  name: "holder",
  contact: "holder",
  person_paused: "paused",
  pin_off: "pin",
  ble_off: "ble",
};

/** One person's record while a transaction changes it in place. Their grants follow when it ends. */
export class PersonEdit {
  /** A new person's first pass and grant take the person's id, which their frame can then leave out. */
  isIdSpare = false;
  isPinChosen = false;
  private readonly stamps = new Map<RegisterName, Stamp>();

  constructor(
    readonly context: ActionContext,
    readonly pins: PinIndex,
    readonly person: PersonRecord,
    readonly grants: Map<string, GrantRecord>
  ) {}

  get name(): string {
    return this.person.fields.name?.value ?? "";
  }

  /** Stamps the value above every copy of that field, and every exception to it. */
  set<Name extends RegisterName>(layer: Layer, name: Name, value: RegisterValue<Name>): void {
    const stamp = this.stamps.get(name) ?? this.context.stampAfter(this.highestStamp(name));
    this.stamps.set(name, stamp);
    const before = layer.fields[name];
    const isOwn = before && stampDevice(before.stamp) === stampDevice(stamp);
    const seen = isOwn ? before.seen : before?.stamp;
    Object.assign(layer.fields, { [name]: { value, stamp, ...(seen && { seen }) } });
  }

  /** For a value that nobody typed. Its stamp is the lowest above `over`, so any real edit beats it. */
  fill<Name extends RegisterName>(
    layer: Layer,
    name: Name,
    value: RegisterValue<Name>,
    over: Stamp
  ): void {
    const stamp = nextStamp([over], stampDevice(this.context.stampAfter()), 0);
    Object.assign(layer.fields, { [name]: { value, stamp } });
  }

  /** The doors that are not revoked, of all passes or of these. */
  doors(passIds?: string[]): GrantPlace[] {
    return grantPlaces(this).filter(
      (place) => isStanding(this.person, place) && (!passIds || passIds.includes(place.passId))
    );
  }

  currentDoors(): GrantPlace[] {
    const now = this.context.now();
    return this.doors().filter((place) => !isExpired(this.scheduleAt(place), now));
  }

  /** The source of a field of the door's grant, unless the grant has something newer. */
  private sourceAt<Name extends RegisterName>(
    { pass, door, grant }: GrantPlace,
    name: Name
  ): Registers[Name] {
    const source = newestRegister(name, [this.person, pass, door]);
    return source && source.stamp >= stampIn(grant, name) ? source : undefined;
  }

  scheduleAt(place: GrantPlace): Schedule {
    return this.sourceAt(place, "schedule")?.value ?? scheduleOf(place.grant);
  }

  isSetAt(place: GrantPlace, name: SwitchField | "paused"): boolean {
    return this.sourceAt(place, name)?.value ?? place.grant[name] ?? false;
  }

  /** Whether the door has something to open with by this method, be it switched on or off. */
  hasValueAt(place: GrantPlace, method: Method): boolean {
    const { grant } = place;
    if (method === "pin" || method === "ble") {
      const source = this.sourceAt(place, method);
      return !!(source ? source.value : method === "pin" ? grant.code_enc : grant.invite_email);
    }
    const lock = this.context.ownedLock(grant.lock_id);
    return Object.values(this.person.credentials).some(
      (each) => each.kind === method && each.removed_at === undefined && canReach(lock, each)
    );
  }

  opensBy(place: GrantPlace, method: Method): boolean {
    return !this.isSetAt(place, `${method}_off`) && this.hasValueAt(place, method);
  }

  private highestStamp(name: RegisterName): Stamp {
    const stamps = layersOf(this.person).map(({ fields }) => fields[name]?.stamp ?? ZERO_STAMP);
    for (const grant of this.grants.values()) {
      for (const copy of [grant, grant.held])
        stamps.push(stampIn(copy, name), stampIn(copy, ALSO_COPIED_AS[name] ?? name));
    }
    return stamps.reduce((a, b) => (a > b ? a : b));
  }
}
