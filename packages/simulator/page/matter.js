import { cardList, deviceCard, write } from "./card.js";
import { act, toast } from "./control.js";
import { keypad } from "./keypad.js";

const byId = (id) => document.getElementById(id);
const showLocks = cardList(byId("matter-locks"), matterCard);

function matterCard(first) {
  let lock = first;
  const card = deviceCard("matter-lock", String(lock.number));
  const { element, parts, path } = card;
  const { showDisplay, announce } = keypad(parts, {
    async enter(code) {
      const answer = await act("POST", `${path}/keypad`, { code });
      if (answer) announce(answer.granted);
    },
    idle: () => [lock.paired ? "PIN, then #" : "Pair in the app"],
    hasPower: () => lock.powered,
  });
  element.setAttribute("aria-label", `Matter lock ${lock.number}`);
  write(parts.name, `Matter lock ${lock.number}`);

  function show(next) {
    lock = { ...lock, ...next };
    card.show(lock);
    element.classList.toggle("open", lock.open === true);
    write(parts.mode, ...(lock.paired ? ["Paired", "success"] : ["Ready to pair", "accent"]));
    if (!next.pairing_code) write(parts.mode, lock.powered ? "Starting" : "Off", "warning");
    write(parts.bolt, lock.open ? "Open" : "Locked");
    write(parts.users, `Users: ${lock.users ?? "?"}`);
    write(parts.code, lock.pairing_code?.replace(/^(.{4})(.{3})/, "$1-$2-") ?? "");
    showDisplay();
  }
  return { element, show };
}

export function showMatter({ hub, locks }) {
  showLocks(locks, ({ number }) => number);
  byId("matter").hidden = locks.length === 0;
  write(byId("setup-code"), hub?.setup_code ?? "…");
  write(
    byId("hub-state"),
    ...(hub?.connected ? ["Hub linked", "success"] : ["Hub not linked", "accent"])
  );
}

byId("add-matter").addEventListener("click", async ({ target }) => {
  target.disabled = true;
  const lock = await act("POST", "/matter-locks");
  if (lock) toast(`Added Matter lock ${lock.number}.`);
  target.disabled = false;
});
