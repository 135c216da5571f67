import { cardList, deviceCard, fromTemplate, write } from "./card.js";
import { act, call, toast, world } from "./control.js";
import { lockCard } from "./lockCard.js";
import { showMatter } from "./matter.js";

const REFRESH_MS = 500;
const LOCKS_AT_A_TIME = 24;
const MAILS_SHOWN = 50;
const STATES = {
  all: () => true,
  setup: (lock) => lock.setup,
  paired: (lock) => lock.paired,
  away: (lock) => !lock.in_range,
};

const byId = (id) => document.getElementById(id);
const idOf = (device) => device.hardware_id;
const showLocks = cardList(byId("locks"), lockCard);
const showGateways = cardList(byId("gateways"), gatewayCard);
const showMail = cardList(byId("mail"), mailCard);

let latest = null;
let limit = LOCKS_AT_A_TIME;
let refreshes = 0;
let timer;

function gatewayCard({ hardware_id }) {
  const card = deviceCard("gateway", hardware_id);
  function show(gateway) {
    card.show(gateway);
    if (gateway.setup) write(card.parts.mode, "Ready to link", "accent");
    else if (gateway.connected) write(card.parts.mode, "Online", "success");
    else write(card.parts.mode, "Offline", "warning");
    write(card.parts.network, gateway.ssid ? `Wi-Fi “${gateway.ssid}” is up` : "Wi-Fi is up");
  }
  return { element: card.element, show };
}

function mailCard({ to, subject, text }) {
  const { element, parts } = fromTemplate("mail-template");
  write(parts.subject, subject);
  write(parts.to, `To ${to}`);
  write(parts.text, text);
  return { element };
}

function showEmpty(kind, all, shown, advice) {
  byId(`no-${kind}`).hidden = shown.length > 0;
  write(byId(`no-${kind}`), all.length > 0 ? `No ${kind} match.` : `No ${kind} yet. ${advice}`);
}

function render() {
  if (!latest) return;
  const wanted = byId("filter").value.trim().toLowerCase();
  const matches = (device) =>
    `${idOf(device)} ${device.label ?? ""}`.toLowerCase().includes(wanted);

  const locks = latest.locks.filter(matches).filter(STATES[byId("state").value]).reverse();
  // A lock that beeps is being looked for, so it shows even from beyond the limit.
  const beeping = locks.slice(limit).filter((lock) => lock.beeping);
  showLocks([...beeping, ...locks.slice(0, limit)], idOf);
  const [shown, total] = [locks, latest.locks].map(({ length }) => length + latest.matterLocks);
  write(byId("lock-count"), shown < total ? `${shown} of ${total}` : `${total}`);
  showEmpty("locks", latest.locks, locks, "Add one, then pair it in the app.");
  if (shown > 0) byId("no-locks").hidden = true;
  byId("more").hidden = locks.length <= limit;
  write(byId("more"), `Show more (${locks.length - limit} left)`);

  const gateways = latest.gateways.filter(matches).reverse();
  showGateways(gateways, idOf);
  showEmpty("gateways", latest.gateways, gateways, "Add one, then link it in the app.");

  const { mail } = latest;
  showMail(mail.slice(0, MAILS_SHOWN), (one, at) => `${mail.length - at} ${one.to} ${one.text}`);
  byId("no-mail").hidden = mail.length > 0;
  byId("mail").hidden = mail.length === 0;
}

async function refresh() {
  const turn = ++refreshes;
  clearTimeout(timer);
  const reads = ["/locks", "/gateways", "/mail", "/matter-locks"].map((path) => call("GET", path));
  const answers = await Promise.all(reads).catch(() => null);
  if (turn !== refreshes) return;
  byId("offline").hidden = answers !== null;
  if (answers)
    latest = {
      locks: answers[0],
      gateways: answers[1],
      mail: answers[2],
      matterLocks: answers[3].locks.length,
    };
  if (answers) showMatter(answers[3]);
  render();
  if (!document.hidden) timer = setTimeout(refresh, REFRESH_MS);
}

for (const kind of ["lock", "gateway"]) {
  byId(`add-${kind}`).addEventListener("click", async () => {
    byId("filter").value = "";
    byId("state").value = "all";
    const device = await act("POST", `/${kind}s`);
    if (device) toast(`Added ${idOf(device)}.`);
  });
}
for (const control of [byId("filter"), byId("state")]) {
  control.addEventListener("input", () => {
    limit = LOCKS_AT_A_TIME;
    render();
  });
}
byId("more").addEventListener("click", () => {
  limit += LOCKS_AT_A_TIME;
  render();
});
byId("filter").value = new URLSearchParams(location.search).get("find") ?? "";
world.addEventListener("changed", refresh);
document.addEventListener("visibilitychange", refresh);
refresh();
