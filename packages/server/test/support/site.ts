import { randomUUID } from "node:crypto";
import { mapValues, once } from "es-toolkit";
import { afterAll, expect } from "vitest";
import { bytes32, eventually, freshDatabase, startBackend } from "./backend";
import { addGateway, LockFixture, groupBody, stamp } from "./lockFixture";

/** One lock, with someone in every role towards it. */
export async function busySite(engine, options) {
  const backend = await startBackend(engine, { rateLimits: false, ...options });
  const users = {};
  for (const role of [
    "previousOwner",
    "owner",
    "appUser",
    "revokedUser",
    "recipient",
    "helper",
    "endedHelper",
    "helperElsewhere",
    "stranger",
  ]) {
    users[role] = await backend.signUp(`${role.toLowerCase()}@example.com`);
  }
  const { previousOwner, owner, appUser, revokedUser, recipient } = users;
  const door = await LockFixture.paired(backend, previousOwner);
  const sale = await previousOwner.call("sendTransfer", { body: door.transferBody(owner) });
  await owner.call("acceptTransfer", sale);
  door.owner = owner;
  await owner.call("changeLockKey", { id: door.id, body: door.keyChangeBody() });

  const grant = await door.give({ invite_email: appUser.email, pin: "482915" }, appUser);
  const ended = await door.give({ invite_email: revokedUser.email }, revokedUser);
  // An invitation that is still waiting is not mailed once its grant is revoked.
  const invites = () => backend.mails.filter(({ subject }) => /access/.test(subject));
  await eventually(() => expect(invites()).toHaveLength(2));
  await door.revoke(ended);
  const group = await owner.call("saveGroup", { body: groupBody() });
  await door.edit({ group_id: stamp(2) }, { group_id: group.id });
  await door.visit();
  door.lock.enterPin("482915");
  await door.visit();
  const otherGroup = await owner.call("saveGroup", { body: { ...groupBody(), name: "Elsewhere" } });
  const ask = ({ email }, { id: group_id }, ended_by = null) =>
    owner.call("saveHelper", { body: { id: randomUUID(), group_id, email, ended_by } });
  const helper = await ask(users.helper, group);
  await ask(users.endedHelper, group, "owner");
  await ask(users.helperElsewhere, otherGroup);
  const gateway = await addGateway(owner, [door]);
  const transfer = await owner.call("sendTransfer", { body: door.transferBody(recipient) });
  await backend.nobody.call("signIn", { body: { ...owner.credentials, device_name: "Tablet" } });
  const device = (await owner.call("listDevices")).find(({ current }) => !current);

  const { id, key } = door;
  const keyChange = door.keyChangeBody();
  door.key = key;
  const keys = { public_key: bytes32(), account_key_enc: bytes32() };
  const guess = { ...owner.credentials, secret: bytes32() };

  /** A well-formed request for every route, about the owner's records where it names any. */
  const requests = {
    signIn: { body: guess },
    recover: { body: guess },
    requestReset: { body: { email: "nobody@example.com" } },
    reset: { body: { ...guess, code: "000000", keys } },
    signOut: {},
    editAccount: { body: { display_name: "Ada" } },
    getAccount: {},
    checkSignedOut: { body: { token_hash: bytes32() } },
    requestChangeCode: {},
    changeCredentials: owner.replacing("password"),
    checkPassword: { body: { secret: bytes32() } },
    deleteAccount: { body: { secret: bytes32() } },
    listDevices: {},
    signOutDevice: { id: device.id },
    listLocks: { query: { limit: 10, after: "00000000-0000-0000-0000-000000000000" } },
    getLock: { id },
    pairLock: { body: door.pairing },
    editLock: { id, body: door.editBody() },
    editLocks: { body: { edits: [{ ...door.editBody(), id }] } },
    forgetLock: { id },
    changeLockKey: { id, body: keyChange },
    retryDelivery: { id },
    listFrames: { id, query: { max_bytes: 100_000, after: 0 } },
    leaveLock: { id },
    blockLockOwner: { id },
    blockTransferSender: { id: transfer.id },
    listBlocks: {},
    unblockOwner: { id: owner.id },
    uploadReports: { id, body: door.reportsBody([(await door.sync()).report]) },
    remoteUnlock: { id, body: {} },
    listGrants: { id, query: { limit: 10 } },
    saveGrant: { id, body: door.saveBody(door.draft({ contact: "555 0100" })) },
    revokeGrant: { id: grant.id, body: door.saveBody({ ...grant, revoked: true }) },
    saveGrants: { body: { saves: [door.saveBody(door.draft())] } },
    reserveInstantCodes: {
      id,
      body: { key_id: door.keyId, stamps: {}, choices: [[randomUUID()]] },
    },
    changes: { query: { since: 0, epoch: "another" } },
    savePeople: {
      body: { saves: [{ id, sealed: `${"0".repeat(16)}.${"A".repeat(80)}`, replaces: null }] },
    },
    listGroups: {},
    listRemovedLocks: {},
    saveGroup: { body: { ...group, deleted: true } },
    saveHelper: { body: { ...helper, ended_by: "owner" } },
    stopHelping: { id: owner.id, body: { block: true } },
    listLogs: { query: { lock_id: id, from: 0, method: "pin", after: `9_9_${randomUUID()}` } },
    addGateway: { body: { ...gateway.body, name: "Porch" } },
    linkLocks: { id: gateway.id, body: { link: [id], unlink: [] } },
    removeGateway: { id: gateway.id, body: { removal_key: null } },
    orderHub: { id: gateway.id, body: { envelope: "AAAA" } },
    findRecipient: { id, body: { email: recipient.email } },
    sendTransfer: { body: { ...door.transferBody(recipient), id: transfer.id } },
    acceptTransfer: { id: transfer.id },
    declineTransfer: { id: transfer.id },
    cancelTransfer: { id: transfer.id },
    reportUnsentChanges: { id: sale.id, body: { grant_ids: [grant.id] } },
  };
  return { backend, users, door, grant, group, gateway, transfer, device, requests };
}

/**
 * Builds the site once for a suite. The function that it returns gives a test a server of its own on
 * a copy, with `users` who call that server. The rest of the site is only to be read.
 */
export function busySiteCopies(engine) {
  let removeOriginal;
  afterAll(() => removeOriginal?.());
  const original = once(async () => {
    const database = await freshDatabase(engine, { whenDone: (drop) => (removeOriginal = drop) });
    const site = await busySite(engine, { database });
    // A server tidies up in the background as it starts, and must find nothing to do in a copy.
    await site.backend.db.deleteFrom("rate_limits").execute();
    await site.backend.close();
    await (await startBackend(engine, { database, rateLimits: false })).close();
    return site;
  });
  return async () => {
    const site = await original();
    const database = await freshDatabase(engine, { copyOf: site.backend.database });
    const backend = await startBackend(engine, { database, rateLimits: false });
    const users = mapValues(site.users, (user) => ({
      ...user,
      ...backend.caller(user.token, user.identity),
    }));
    return { ...site, backend, users };
  };
}
