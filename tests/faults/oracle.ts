import assert from "node:assert/strict";

const FIELDS = ["pin", "schedule", "paused", "ble"];

function shown(phone, grant) {
  const { valid_from, valid_to, weekly_windows } = grant;
  return {
    pin: phone.client.grants.pinOf(grant.id),
    schedule: [valid_from, valid_to, weekly_windows],
    paused: grant.paused,
    ble: grant.invite_email !== null,
  };
}

function stored(row) {
  const { valid_from, valid_to, weekly_windows } = row.schedule;
  return {
    pin: row.code,
    schedule: [valid_from, valid_to, weekly_windows],
    paused: row.paused,
    ble: row.ble,
  };
}

/** Judges the screens by the lock's flash, which it reads for itself and not through any report. */
export class Oracle {
  rows = new Map();
  events = [];
  private rowAtRev = new Map();
  private removed = new Set();
  private saves = [];

  constructor(private readonly lockId) {}

  /** Call with each batch that reaches the lock's flash. */
  flashed(batch) {
    for (const [key, text] of batch) {
      if (key.startsWith("event/") && text) this.logged(JSON.parse(text));
      if (!key.startsWith("row/") || !text) continue;
      const row = JSON.parse(text);
      this.rows.set(row.grant, row);
      this.rowAtRev.set(row.rev, row);
    }
  }

  private logged(event) {
    this.events.push(event);
    if (event.result === "granted" && this.removed.has(event.grant))
      this.breach = "A removed grant opened the door";
  }

  grantsOn(phone) {
    return phone.isDead ? [] : (phone.state.grants.get(this.lockId) ?? []);
  }

  /** The app has told the user that this change is saved. */
  saved(phone, grantId) {
    const grant = this.grantsOn(phone).find(({ id }) => id === grantId);
    if (grant)
      this.saves.push({ phone, grant, values: shown(phone, grant), at: this.saves.length });
  }

  get saveCount() {
    return this.saves.length;
  }

  /** A transfer takes along what its sender had saved when sending it, and promises no more. */
  transferred(sender, saveCount) {
    this.keeps = ({ phone, at }) =>
      phone.email !== sender.email || (phone === sender && at < saveCount);
  }

  checkStep(phones) {
    assert.equal(this.breach, undefined);
    for (const phone of phones) {
      for (const grant of this.grantsOn(phone)) {
        if (grant.status.kind === "removed") this.removed.add(grant.id);
        else if (grant.synced) this.checkSynced(phone, grant, this.rowAtRev.get(grant.held.rev));
        else assert.notEqual(grant.status.kind, "active");
      }
    }
    for (const id of this.removed)
      assert.ok(this.rows.get(id)?.deleted, "A removed grant is on the lock");
  }

  /** Another device may have changed the lock since, so the row is the one that the receipt was for. */
  private checkSynced(phone, grant, row) {
    assert.equal(row?.grant, grant.id, "Synced with no such row");
    for (const field of FIELDS)
      assert.equal(row.stamps[field], grant.stamps[field], `Stamp of ${field}`);
    if (grant.state === "expired") return;
    assert.ok(row.slot !== null && !row.suspended && !row.deleted, "Synced, but it opens nothing");
    assert.deepEqual(stored(row), shown(phone, grant));
    const live = grant.credentials.filter(({ removed }) => !removed).map(({ id }) => id);
    assert.deepEqual([...row.credentials].sort(), live.sort());
  }

  checkRevocationsArrived(grants) {
    for (const { id } of grants.filter(({ revoked }) => revoked)) {
      assert.ok(
        this.rows.get(id)?.deleted,
        "A revocation did not arrive without the owner's phone"
      );
    }
  }

  checkConverged(owners, capacity) {
    const [first] = owners;
    const summary = (phone) =>
      Object.fromEntries(
        this.grantsOn(phone).map((grant) => [grant.id, [grant.stamps, grant.status.kind]])
      );
    for (const phone of owners) {
      assert.equal(phone.state.unsent, 0, "Work is left unsent");
      assert.deepEqual(summary(phone), summary(first));
      const lock = phone.state.locks.get(this.lockId);
      assert.equal(lock.door_key_id, lock.key_id, "The key change did not finish");
      assert.ok(!lock.settings_waiting && !lock.clock_lost);
    }
    const live = [...this.rows.values()].filter(({ slot }) => slot !== null);
    for (const grant of this.grantsOn(first)) {
      if (grant.sync_error === "slot_full")
        assert.equal(live.length, capacity, "Refused with room to spare");
      else if (grant.sync_error === "duplicate") {
        assert.ok(
          live.some(({ code }) => code === first.client.grants.pinOf(grant.id)),
          "Refused with no rival"
        );
      } else {
        assert.ok(grant.synced, `Left as ${grant.status.label}`);
        if (!grant.revoked) this.checkSynced(first, grant, this.rows.get(grant.id));
      }
    }
    const unknown = first.state.locks.get(this.lockId).unknown_entries.map(({ grant }) => grant);
    for (const row of live) {
      if (first.grant(row.grant)) continue;
      assert.ok(unknown.includes(row.grant), "The lock holds an entry that the owner is not shown");
      assert.ok(!this.keeps || row.suspended, "The previous owner's entry still opens");
    }
    for (const save of this.saves.filter(this.keeps ?? (() => true))) this.checkKept(first, save);
  }

  private checkKept(phone, { grant, values }) {
    const final = phone.grant(grant.id);
    assert.ok(final, "A saved grant is missing");
    assert.ok(final.revoked || !grant.revoked, "A revocation was lost");
    if (final.revoked) return;
    for (const field of FIELDS) {
      assert.ok(final.stamps[field] >= grant.stamps[field], `A change of ${field} was lost`);
      if (final.stamps[field] === grant.stamps[field])
        assert.deepEqual(shown(phone, final)[field], values[field]);
    }
    for (const { id, removed } of grant.credentials) {
      assert.ok(
        final.credentials.some((kept) => kept.id === id && (kept.removed || !removed)),
        "A tag was lost"
      );
    }
  }

  checkLog(events) {
    const brief = ({ seq, method, result }) => `${seq} ${method} ${result}`;
    assert.deepEqual(events.sort((a, b) => a.seq - b.seq).map(brief), this.events.map(brief));
  }
}
