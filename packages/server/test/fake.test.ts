import { routes } from "@smartlock/domain";
import {
  fromBase64,
  hashSecret,
  publicKeyOf,
  SIGNATURE_HEADER,
  signRequest,
  toBase64,
} from "@smartlock/protocol";
import axios from "axios";
import { expect, it, onTestFinished } from "vitest";
import { createApiFake } from "../src/fake";
import { bytes32, eventually, testClock } from "./support/backend";
import { groupBody } from "./support/lockFixture";

async function setUp() {
  const [clock, mails] = [testClock(), []];
  const fake = await createApiFake({ clock, mailer: { send: async (mail) => mails.push(mail) } });
  onTestFinished(() => fake.server.close());
  const api = axios.create({ baseURL: "https://locks.example.com/api", adapter: fake.adapter });
  const body = { email: "ada@example.com", secret: bytes32(), device_name: "Phone" };
  await api.post("/auth/signin", body);
  const identity = fromBase64(bytes32());
  const keys = { public_key: toBase64(publicKeyOf(identity)), account_key_enc: bytes32() };
  const code = mails[0].subject.slice(0, 6);
  const { token } = (await api.post("/auth/signin", { ...body, keys, code })).data;
  api.defaults.headers.authorization = `Bearer ${token}`;
  api.interceptors.request.use(
    (config) => {
      const request = {
        route: routes.saveGroup,
        tokenHash: hashSecret(token),
        time: clock.now(),
        body: JSON.stringify(config.data ?? ""),
      };
      config.headers.set(SIGNATURE_HEADER, signRequest(identity, request));
      return config;
    },
    null,
    { synchronous: true }
  );

  function listen({ openSocket }) {
    const [socket, heard] = [openSocket("ws://locks.example.com/api/socket"), []];
    socket.addEventListener("open", () => socket.send(JSON.stringify({ type: "phone", token })));
    socket.addEventListener("message", ({ data }) => heard.push(JSON.parse(data).type));
    socket.addEventListener("close", ({ code }) => heard.push(code));
    return heard;
  }
  return { clock, fake, api, listen };
}

it.each([
  [{ fail: "offline" }, undefined, 0],
  [{ fail: "server_error" }, 500, 0],
  [{ fail: "lose_reply" }, undefined, 1],
  [{ unauthorised: true }, 401, 0],
])("with %o, a write gets status %s and stores %i", async (switches, status, stored) => {
  const { fake, api } = await setUp();
  Object.assign(fake.switches, switches);
  const error = await api.post("/groups", groupBody()).catch((thrown) => thrown);
  expect([axios.isAxiosError(error), error.response?.status]).toEqual([true, status]);
  const { data } = await api.get("/groups", { adapter: fake.connect().adapter });
  expect(data).toHaveLength(stored);
});

it("delays on the given clock, and honours axios's timeout", async () => {
  const { clock, fake, api } = await setUp();
  fake.switches.delayMs = 20_000;
  let failure;
  api.get("/groups", { timeout: 15_000 }).catch((error) => (failure = error));
  await eventually(() => {
    clock.tick(5000);
    expect(failure.code).toBe("ECONNABORTED");
  });
});

it("drops and refuses the sockets of the device that is offline, and no other's", async () => {
  const { fake, listen } = await setUp();
  const [first, other] = [listen(fake), listen(fake.connect())];
  await eventually(() => expect([first, other]).toEqual([["ready"], ["ready"]]));
  fake.switches.fail = "offline";
  const second = listen(fake);
  await eventually(() => expect([first, second]).toEqual([["ready", 1006], [1006]]));
  expect(other).toEqual(["ready"]);
});
