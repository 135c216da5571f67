import { ask, systemClock, openLink } from "@smartlock/protocol";
import { expect, onTestFinished, test } from "vitest";
import { until } from "../../../tests/support/linkContract";
import { virtualClock } from "../../firmware/test/bench";
import { createSimulator, gatewayRig, listenForGateway, setUpGateway } from "./rigs";

const IDENTIFY = { t: "identify" };

async function linked(options) {
  const rig = await gatewayRig(options);
  onTestFinished(rig.close);
  const news = () => rig.server.heard.filter(({ type }) => type === "news");
  return { ...rig, news, lock: rig.simulator.addLock() };
}

test("a wrong Wi-Fi password or a missing network leaves it in setup mode", async () => {
  const [simulator, server] = [createSimulator(), await listenForGateway()];
  onTestFinished(() => [simulator.close(), server.close()]);
  const gateway = simulator.addGateway();
  gateway.set({ wifi_password: "hunter-22", online: false });
  const attempt = (password) => setUpGateway(simulator, gateway, server, password);
  await expect(attempt("hunter-22")).rejects.toMatchObject({ code: "wifi_not_found" });
  gateway.set({ online: true });
  await expect(attempt("wrong")).rejects.toMatchObject({ code: "wifi_password" });
  expect(gateway.snapshot().setup).toBe(true);
  await attempt("hunter-22");
  await until(() => gateway.snapshot().connected);
  expect(JSON.stringify(server.heard)).not.toContain("hunter-22");
});

test("a linked gateway cannot be set up by someone else", async () => {
  const { simulator, gateway, server } = await linked();
  await expect(setUpGateway(simulator, gateway, server)).rejects.toMatchObject({
    code: "not_in_setup",
  });
  const link = await openLink(simulator.createRadio(), gateway.hardwareId, systemClock);
  await expect(ask(link, IDENTIFY, "done")).rejects.toMatchObject({ code: "not_in_setup" });
});

test("it comes back by itself after a restart and after the network does", async () => {
  const { gateway, server } = await linked();
  gateway.set({ online: false });
  await until(() => server.socket === null);
  gateway.set({ online: true });
  await until(() => gateway.snapshot().connected);
  gateway.restart();
  expect(gateway.snapshot()).toMatchObject({ connected: false, ssid: "Depot" });
  await until(() => gateway.snapshot().connected);
});

test("a refused token changes nothing, and an order to forget returns it to setup mode", async () => {
  const { gateway, server } = await linked();
  const { token } = server;
  server.token = "another";
  gateway.restart();
  await until(() => server.heard.filter(({ type }) => type === "gateway").length === 2);
  server.token = token;
  await until(() => gateway.snapshot().connected);
  server.send({ type: "forget", removal_key: null });
  await until(() => gateway.snapshot().setup);
  gateway.restart();
  expect(gateway.snapshot()).toMatchObject({ setup: true, ssid: null });
});

test("it tells of watched locks only: at once, on a change and on their return", async () => {
  const { simulator, server, lock, news } = await linked();
  const unwatched = simulator.addLock();
  server.send({ type: "watch", hardware_ids: [lock.hardwareId] });
  await until(() => news().length === 1);
  unwatched.set({ battery_pct: 50 });
  lock.set({ in_range: false, rssi: -90 });
  lock.set({ battery_pct: 50 });
  lock.set({ gateway_range: false });
  lock.set({ gateway_range: true });
  await ask(server.link(lock.hardwareId), IDENTIFY, "done");
  const [first, changed, returned] = news();
  expect(news().map(({ hardware_id }) => hardware_id)).toEqual(Array(3).fill(lock.hardwareId));
  expect(changed.news).not.toBe(first.news);
  expect(returned).toEqual(changed);

  server.send({ type: "watch", hardware_ids: [] });
  await ask(server.link(lock.hardwareId), IDENTIFY, "done");
  lock.set({ battery_pct: 40 });
  await ask(server.link(lock.hardwareId), IDENTIFY, "done");
  expect(news()).toHaveLength(3);
});

test("a silent lock does not hold up another, and its message ends as null", async () => {
  const clock = virtualClock();
  const { simulator, server, gateway, lock } = await linked({ clock });
  gateway.radio.fault = ({ hardware_id }) =>
    hardware_id === lock.hardwareId ? "drop_reply" : null;
  const silent = ask(server.link(lock.hardwareId), IDENTIFY, "done").catch((error) => error.name);
  await ask(server.link(simulator.addLock().hardwareId), IDENTIFY, "done");
  await clock.tickAsync(10_000);
  expect(await silent).toBe("LinkError");
});

test("a delay holds up relayed messages and nothing else", async () => {
  const clock = virtualClock();
  const { server, gateway, lock, news } = await linked({ clock });
  gateway.set({ delay_ms: 20_000 });
  const reply = ask(server.link(lock.hardwareId), IDENTIFY, "done");
  server.send({ type: "watch", hardware_ids: [lock.hardwareId] });
  await until(() => news().length === 1);
  await clock.tickAsync(19_999);
  expect(lock.snapshot().beeps).toBe(0);
  await clock.tickAsync(1);
  await reply;
  expect(lock.snapshot().beeps).toBe(1);
});
