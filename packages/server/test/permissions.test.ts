import { routes, toServerSchema } from "@smartlock/domain";
import { toBase64 } from "@smartlock/protocol";
import { describe, expect, it } from "vitest";
import { ENGINES, eventually } from "./support/backend";
import { addGateway, LockFixture } from "./support/lockFixture";
import { busySite, busySiteCopies } from "./support/site";

const OWNER_ONLY = { owner: "ok" };
/** These name no record: each account reaches only its own. */
const OWN_RECORDS = { signedIn: "ok" };
const open = (outcome) => ({ signedIn: outcome, signedOut: outcome });

/** Unless listed, the signed-in get 404, and a gateway's token and nobody get 401. */
const OUTCOMES = {
  signIn: open("403 wrong_password"),
  recover: open("403 wrong_recovery_key"),
  requestReset: open("ok"),
  reset: open("403 code_expired"),
  checkSignedOut: open("ok"),
  signOut: OWN_RECORDS,
  editAccount: OWN_RECORDS,
  getAccount: OWN_RECORDS,
  requestChangeCode: OWN_RECORDS,
  changeCredentials: { owner: "ok", signedIn: "403 wrong_current_password" },
  checkPassword: { signedIn: "403 wrong_password" },
  deleteAccount: { signedIn: "403 wrong_password" },
  listDevices: OWN_RECORDS,
  listLocks: OWN_RECORDS,
  listGroups: OWN_RECORDS,
  changes: OWN_RECORDS,
  signOutDevice: OWNER_ONLY,
  getLock: OWNER_ONLY,
  pairLock: OWNER_ONLY,
  editLock: OWNER_ONLY,
  editLocks: OWNER_ONLY,
  forgetLock: OWNER_ONLY,
  changeLockKey: OWNER_ONLY,
  retryDelivery: OWNER_ONLY,
  listFrames: { owner: "ok", appUser: "ok", helper: "ok" },
  uploadReports: { owner: "ok", appUser: "ok", revokedUser: "ok", helper: "ok" },
  remoteUnlock: {
    owner: "409 gateway_offline",
    appUser: "409 gateway_offline",
    revokedUser: "403 revoked",
  },
  leaveLock: { appUser: "ok", revokedUser: "ok" },
  blockLockOwner: { appUser: "ok", revokedUser: "ok" },
  blockTransferSender: { recipient: "ok" },
  listBlocks: OWN_RECORDS,
  unblockOwner: OWN_RECORDS,
  listGrants: OWNER_ONLY,
  saveGrant: OWNER_ONLY,
  revokeGrant: OWNER_ONLY,
  saveGrants: OWNER_ONLY,
  // The site's lock is on offer.
  reserveInstantCodes: { owner: "409 no_instant_code" },
  savePeople: OWN_RECORDS,
  saveGroup: OWNER_ONLY,
  saveHelper: OWNER_ONLY,
  stopHelping: { helper: "ok", helperElsewhere: "ok" },
  listLogs: OWNER_ONLY,
  listRemovedLocks: OWN_RECORDS,
  addGateway: OWNER_ONLY,
  linkLocks: OWNER_ONLY,
  removeGateway: OWNER_ONLY,
  orderHub: { owner: "409 needs_hub" },
  findRecipient: OWNER_ONLY,
  sendTransfer: OWNER_ONLY,
  acceptTransfer: { recipient: "ok" },
  declineTransfer: { recipient: "ok" },
  cancelTransfer: OWNER_ONLY,
  reportUnsentChanges: { previousOwner: "ok" },
};

/**
 * All that the thief of a session token may call. Add a route only if it can neither open a door,
 * show a secret, nor take a door or anyone's access away. The lock signs its own reports.
 */
const TOKEN_ALONE_READS = [
  "getAccount",
  "listDevices",
  "listBlocks",
  "listLocks",
  "getLock",
  "listGrants",
  "listFrames",
  "listGroups",
  "listLogs",
  "listRemovedLocks",
  "changes",
];
const TOKEN_ALONE_WRITES = ["signOut", "uploadReports"];

async function expectStolenTokensToChangeNothing({ backend, users, door, requests }, name) {
  const before = await backend.dump();
  const expected = TOKEN_ALONE_READS.includes(name) ? /^(ok|404)/ : /^403 bad_signature$/;
  for (const role of ["owner", "appUser", "helper", "recipient"]) {
    for (const wrongKey of [undefined, users.stranger.identity]) {
      const thief = backend.caller(users[role].token, wrongKey);
      const { outcome, data } = await thief.attempt(name, requests[name]);
      expect(outcome, role).toMatch(expected);
      for (const secret of ['"482915"', toBase64(door.key), users[role].keys.account_key_enc]) {
        expect(JSON.stringify(data), role).not.toContain(secret);
      }
    }
  }
  expect(await backend.dump()).toEqual(before);
}

/** What each message gets from a socket that has not said who it is, a phone's and a gateway's. */
const SOCKET_OUTCOMES = {
  phone: { message: { token: "unknown" }, nobody: 4401, phone: 1008, gateway: 1008 },
  gateway: { message: { token: "unknown" }, nobody: 4404, phone: 1008, gateway: 1008 },
  ping: { message: {}, nobody: 4401, phone: null, gateway: null },
  relayed: { message: { id: 1, data: null }, nobody: 4401, phone: 1008, gateway: null },
  lost: { message: { hardware_id: "L-0" }, nobody: 4401, phone: 1008, gateway: null },
  news: { message: { hardware_id: "L-0", news: 1 }, nobody: 4401, phone: 1008, gateway: null },
};

describe.each(ENGINES)("who may do what on %s", (engine) => {
  const copyOfSite = busySiteCopies(engine);

  it.each(Object.keys(routes))("%s", async (name) => {
    const site = await copyOfSite();
    const { backend, users, door, grant, group, gateway, device, requests } = site;
    const rule = OUTCOMES[name];
    expect(rule, "every route needs an entry").toBeDefined();
    if (!routes[name].open && !TOKEN_ALONE_WRITES.includes(name))
      await expectStolenTokensToChangeNothing(site, name);
    const callers = { ...users, gateway: backend.caller(gateway.token), nobody: backend.nobody };
    const expected = (role) =>
      rule[role] ??
      (role in users ? (rule.signedIn ?? "404 not_found") : (rule.signedOut ?? "401 unauthorised"));

    // The refused go first, while there is still something for them to reach.
    const roles = Object.keys(callers).sort(
      (a, b) => (expected(a) === "ok") - (expected(b) === "ok")
    );
    for (const role of roles) {
      const before = await backend.dump();
      const { outcome, data } = await callers[role].attempt(name, requests[name]);
      const itemError = data.results?.[0].error;
      expect(itemError ? `404 ${itemError}` : outcome, role).toBe(expected(role));
      if (expected(role) !== "ok") expect(await backend.dump(), role).toEqual(before);
      if (role === "owner" || name === "acceptTransfer") continue;
      const ownersOnly = [grant.code_enc, grant.person_id, group.id, gateway.id, device.id];
      for (const secret of [...ownersOnly, door.keyFields().report_key]) {
        expect(JSON.stringify(data), role).not.toContain(secret);
      }
    }
  });

  it.each(toServerSchema.options.map(({ shape }) => shape.type.value))(
    "socket message %s",
    async (type) => {
      const { backend, users, gateway } = await copyOfSite();
      const { message, ...closes } = SOCKET_OUTCOMES[type];
      const sockets = [
        [backend.openSocket(), closes.nobody],
        [await backend.connect("gateway", gateway.token), closes.gateway],
      ];
      for (const { token } of Object.values(users)) {
        sockets.push([await backend.connect("phone", token), closes.phone]);
      }
      for (const [socket, code] of sockets) {
        socket.send({ type, ...message });
        await eventually(() => expect(socket.closedWith).toBe(code));
      }
    }
  );

  it("takes neither kind of token for the other", async () => {
    const { backend, users, gateway } = await copyOfSite();
    const hellos = { phone: gateway.token, gateway: users.owner.token };
    for (const [type, token] of Object.entries(hellos)) {
      const socket = backend.openSocket();
      socket.send({ type, token });
      const closedWith = SOCKET_OUTCOMES[type].nobody;
      await eventually(() => expect(socket).toMatchObject({ closedWith, received: [] }));
    }
  });

  it("gives a stranger's gateway no way to someone else's lock", async () => {
    const { backend, users, door, gateway } = await busySite(engine);
    const theirs = await addGateway(users.stranger, []);
    const links = (link, unlink) => ({ id: theirs.id, body: { link, unlink } });
    expect(await users.stranger.outcome("linkLocks", links([door.id], []))).toBe("404 not_found");
    await users.stranger.call("linkLocks", links([], [door.id]));
    const socket = await theirs.connect(backend);
    socket.send({ type: "news", hardware_id: door.hardwareId, news: 1 });
    await door.give();
    expect((await door.record()).gateway_id).toBe(gateway.id);
    expect(socket.all("relay")).toEqual([]);
  });

  it("is not moved by a stranger's deleted group that has the id of a lock's group", async () => {
    const { backend, users, group } = await busySite(engine);
    await users.owner.call("saveGroup", { body: { ...group, deleted: true } });
    const door = new LockFixture(backend, users.stranger);
    door.intent.group_id = group.id;
    await door.pair();
    expect((await door.record()).group_id).toBe(group.id);
  });
});
