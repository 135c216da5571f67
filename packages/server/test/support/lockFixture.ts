import { randomBytes, randomUUID } from "node:crypto";
import { ALWAYS, sealingLabel } from "@smartlock/domain";
import { ReferenceLock } from "@smartlock/firmware";
import {
  ask,
  LockVisit,
  fromBase64,
  grantDigest,
  grantKeyOf,
  hashSecret,
  keyIdOf,
  offerKey,
  openJson,
  packParked,
  readReport,
  reportKeyOf,
  sealCommands,
  sealJson,
  toBase64,
  unlockAnswerSchema,
  unlockLabel,
} from "@smartlock/protocol";
import { bytes32 } from "./backend";

export const stamp = (counter, device = 1) =>
  `${counter.toString(16).padStart(10, "0")}.${String(device).padStart(8, "0")}`;
const stamps = (...fields) => Object.fromEntries(fields.map((field) => [field, stamp(1)]));

export const groupBody = (fields = {}) => ({
  id: randomUUID(),
  name: "Site 1",
  sort: 0,
  deleted: false,
  stamps: stamps("name", "sort"),
  ...fields,
});

/** A copy of a record with some fields changed under new stamps. */
export const edited = (record, newStamps, fields) => ({
  ...record,
  ...fields,
  stamps: { ...record.stamps, ...newStamps },
});

/** The reference lock, with as much of its owner's phone as it takes to drive the API by hand. */
export class LockFixture {
  id = randomUUID();
  hardwareId = `L-${randomBytes(4).toString("hex")}`;
  battery = 90;
  inRange = true;
  /** Null after a loss of power. */
  clockOffset = 0;
  pins = new Map();
  intent = {
    name: "Storage A",
    group_id: null,
    toggle_mode: false,
    time_zone: "UTC",
    removing: false,
    stamps: stamps("name", "group_id", "toggle_mode", "time_zone"),
    proofs: {},
  };
  link = { exchange: async (message) => this.lock.handle(message), close() {} };

  constructor(backend, owner, limits) {
    const { clock } = backend;
    Object.assign(this, { clock, owner });
    this.lock = new ReferenceLock({
      ...{ hardwareId: this.hardwareId, clock, limits, random: randomBytes },
      flash: { read: () => [], write() {} },
      calendar: {
        read: () => (this.clockOffset === null ? null : clock.now() + this.clockOffset),
        set: (now) => (this.clockOffset = now - clock.now()),
      },
      batteryPct: () => this.battery,
      beep() {},
      onChange() {},
    });
  }

  static async paired(backend, owner, limits) {
    const door = new LockFixture(backend, owner, limits);
    await door.pair();
    return door;
  }

  get keyId() {
    return keyIdOf(this.key);
  }

  seal(...frames) {
    return toBase64(sealCommands(this.key, this.hardwareId, frames, randomBytes));
  }

  keyFields() {
    const report_key = toBase64(reportKeyOf(this.key));
    return { key_id: this.keyId, admin_key_enc: bytes32(), past_keys_enc: [], report_key };
  }

  settingsFrame({ toggle_mode, stamps } = this.intent) {
    const { toggle_mode: toggled, time_zone } = stamps;
    const held = { toggle_mode: toggled, time_zone };
    return { op: "set_settings", toggle_mode, zone: [[0, 0]], stamps: held };
  }

  async pair() {
    const { ephemeral, agree } = offerKey(randomBytes);
    const offer = await ask(this.link, { t: "pair", ephemeral }, "offer");
    this.publicKey = offer.public_key;
    this.key = agree(offer.public_key, "pairing", offer.salt);
    const commit = this.seal({ op: "commit", now: this.clock.now() }, this.settingsFrame());
    const { report } = await this.sync([commit]);
    const reader = { ...this, keyId: this.keyId, reportKey: reportKeyOf(this.key) };
    this.pairing = {
      ...this.intent,
      ...this.keyFields(),
      id: this.id,
      hardware_id: this.hardwareId,
      public_key: toBase64(offer.public_key),
      paired_rev: readReport(reader, report).pairing,
      key_changes: 0,
      created_at: this.clock.now(),
    };
    await this.owner.call("pairLock", { body: this.pairing });
    await this.upload([report]);
  }

  /** One round trip by Bluetooth, which the server does not hear of. */
  sync(envelopes = [], cursor = { rev: 0, seq: 0 }) {
    return ask(this.link, { t: "sync", envelopes: envelopes.map(fromBase64), cursor }, "synced");
  }

  reportsBody(reports) {
    const read_at = this.clock.now();
    return { reports: reports.map((report) => ({ report: toBase64(report), read_at })) };
  }

  upload(reports, carrier = this.owner) {
    return carrier.call("uploadReports", { id: this.id, body: this.reportsBody(reports) });
  }

  /** Carries the parked frames to the lock, and its reports back. */
  async visit(carrier = this.owner) {
    const frames = await this.frames(carrier);
    await new LockVisit(this.link, {
      keyId: this.keyId,
      cursor: (await this.record()).cursor,
      parcels: () => frames,
      pack: packParked,
      receive: ({ report }) => this.upload([report], carrier),
    }).deliverAll();
  }

  record() {
    return this.owner.call("getLock", { id: this.id });
  }

  async frames(carrier = this.owner) {
    return (await carrier.call("listFrames", { id: this.id })).frames;
  }

  async frameKinds() {
    return (await this.frames()).map(({ kind }) => kind);
  }

  async stored({ id }) {
    const { items } = await this.owner.call("listGrants", { id: this.id });
    return items.find((grant) => grant.id === id);
  }

  editBody(newStamps = {}, fields = {}) {
    const intent = edited(this.intent, newStamps, fields);
    const frame = this.seal(intent.removing ? { op: "wipe" } : this.settingsFrame(intent));
    return { ...intent, key_id: this.keyId, frame };
  }

  edit(newStamps, fields) {
    return this.owner.call("editLock", { id: this.id, body: this.editBody(newStamps, fields) });
  }

  /** `code_enc` is opaque to the server, so here it is only a handle for the PIN. */
  pinFields(pin) {
    const code_enc = bytes32();
    this.pins.set(code_enc, pin);
    return { code_enc, pin_length: pin.length };
  }

  draft({ pin, ...fields } = {}) {
    return {
      ...{ id: randomUUID(), lock_id: this.id, person_id: randomUUID() },
      ...{ holder_name: "Ada", contact: null, code_enc: null, pin_length: null, ...ALWAYS },
      ...{ paused: false, invite_email: null, credentials: [], revoked: false, proofs: {} },
      ...{ shared_at: null, changed_at: this.clock.now(), created_at: this.clock.now() },
      stamps: stamps("holder", "pin", "schedule", "paused", "ble"),
      ...(pin && this.pinFields(pin)),
      ...fields,
    };
  }

  saveBody(grant, sealTo) {
    const { holder: _, ...doorStamps } = grant.stamps;
    const code = this.pins.get(grant.code_enc);
    const add = {
      ...(code ? { op: "add_pin", code } : { op: "add_grant" }),
      ...{ grant: grant.id, stamps: doorStamps, paused: grant.paused },
      ...{ ble: grant.invite_email !== null, to: grant.valid_to ?? undefined },
    };
    const frame = this.seal(grant.revoked ? { op: "delete_grant", grant: grant.id } : add);
    const sealed_key = sealTo && {
      sealed_for: sealingLabel(this.keyId, grant.stamps.ble, sealTo.public_key),
      box: bytes32(),
    };
    return { grant, key_id: this.keyId, frame, sealed_key: sealed_key ?? null };
  }

  save(grant, sealTo) {
    return this.owner.call("saveGrant", { id: this.id, body: this.saveBody(grant, sealTo) });
  }

  give(fields, sealTo) {
    return this.save(this.draft(fields), sealTo);
  }

  revoke(grant) {
    const body = this.saveBody({ ...grant, revoked: true });
    return this.owner.call("revokeGrant", { id: grant.id, body });
  }

  /** Moves this object on to a new admin key, and returns the request that tells the server. */
  keyChangeBody(accepted = []) {
    const { ephemeral, agree } = offerKey(randomBytes);
    const key = agree(this.publicKey, "key-change", this.key);
    const digests = accepted.map((grant) => {
      const code = this.pins.get(grant.code_enc) ?? null;
      return grantDigest(key, { ...grant, grant: grant.id, code, schedule: grant });
    });
    const frame = this.seal({
      op: "change_key",
      ephemeral: toBase64(ephemeral),
      accepted: digests,
    });
    const from_key_id = this.keyId;
    this.key = key;
    return { from_key_id, frame, ...this.keyFields() };
  }

  transferBody(recipient) {
    return {
      ...{ id: randomUUID(), lock_id: this.id, key_id: this.keyId, handover: bytes32() },
      ...{ to_email: recipient.email, to_public_key: recipient.public_key },
    };
  }

  /** With a grant, it is its app user's unlock; without, the owner's. */
  unlockEnvelope(challenge, grant) {
    const key = grant ? grantKeyOf(this.key, grant.id, grant.stamps.ble) : this.key;
    const label = grant ? unlockLabel(grant.id, grant.stamps.ble) : "";
    const frames = [{ op: "unlock", challenge, within_ms: 15_000, via: "remote" }];
    const sealing = { key, label, purpose: "unlock", scope: this.hardwareId };
    return { key, envelope: toBase64(sealJson(sealing, frames, randomBytes)) };
  }

  async unlockRemotely(user, grant) {
    const { challenge } = await user.call("remoteUnlock", { id: this.id, body: {} });
    const { key, envelope } = this.unlockEnvelope(challenge, grant);
    const { answer } = await user.call("remoteUnlock", { id: this.id, body: { envelope } });
    const sealing = { key, purpose: "answer", scope: challenge };
    return openJson(sealing, fromBase64(answer), unlockAnswerSchema);
  }
}

/** Registers a gateway for the doors. Each `connect` gives a socket that relays to them. */
export async function addGateway(owner, doors, hardware_id = `G-${randomUUID().slice(0, 8)}`) {
  const token = bytes32();
  const body = { id: randomUUID(), hardware_id, name: "Hall", token_hash: hashSecret(token) };
  await owner.call("addGateway", { body });
  const link = doors.map(({ id }) => id);
  await owner.call("linkLocks", { id: body.id, body: { link, unlink: [] } });
  const gateway = {
    id: body.id,
    body,
    token,
    /** Relayed messages wait for this. */
    hold: Promise.resolve(),
    connect: (backend) =>
      backend.connect("gateway", token, async (message, socket) => {
        if (message.type !== "relay") return;
        await gateway.hold;
        const door = doors.find(({ hardwareId }) => hardwareId === message.hardware_id);
        const data = door.inRange ? toBase64(door.lock.handle(fromBase64(message.data))) : null;
        socket.send({ type: "relayed", id: message.id, data });
      }),
  };
  return gateway;
}

export function tellNews(socket, door) {
  socket.send({ type: "news", hardware_id: door.hardwareId, news: door.lock.advert().news });
}
