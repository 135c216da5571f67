import { deviceCard, write } from "./card.js";
import { act, toast } from "./control.js";
import { keypad } from "./keypad.js";

export function lockCard(first) {
  let lock = first;

  const card = deviceCard("lock", lock.hardware_id, {
    tag: () => attempt("tag", { uid: parts.uid.value }),
    finger: () => attempt("finger", { id: parts.finger.value }),
    async button() {
      const after = await act("POST", `${path}/button`);
      if (after) toast(after.setup ? "The lock is ready to pair." : "A paired lock ignores this.");
    },
    async "battery-swap"() {
      if (await act("POST", `${path}/battery-swap`)) toast("New battery. The lock lost its clock.");
    },
    clock() {
      if (parts.clock.value) act("PATCH", path, { clock: new Date(parts.clock.value).getTime() });
      else toast("Choose a date and a time first.");
    },
  });
  const { element, parts, path } = card;
  const { showDisplay, announce } = keypad(parts, {
    enter: (code) => attempt("keypad", { code }),
    idle: () => idleDisplay(lock),
    hasPower: () => lock.battery_pct > 0,
  });

  async function attempt(reader, body) {
    const isEnrolling = lock.enrolling === { tag: "nfc", finger: "fingerprint" }[reader];
    const answer = await act("POST", `${path}/${reader}`, body);
    if (!answer) return;
    if (isEnrolling) announce(true, "Read. See the app");
    else announce(answer.granted);
  }

  function show(next) {
    lock = next;
    card.show(lock);
    element.classList.toggle("open", lock.open);
    write(parts.name, lock.label || lock.hardware_id);
    write(parts.id, lock.label && lock.hardware_id);
    write(parts.mode, ...modeOf(lock));
    write(parts.bolt, lock.open ? "Open" : "Locked");
    write(parts.charge, "", lock.battery_pct < 20 ? "danger" : "");
    parts.charge.style.width = `${lock.battery_pct}%`;
    write(parts.battery, `Battery ${lock.battery_pct}%`);
    write(parts.slots, `${lock.slots_used} of ${lock.capacity} slots`);
    const notes = [lock.toggle_mode && "Toggle mode", lock.clock_lost && "Clock lost"];
    write(parts.notes, notes.filter(Boolean).join("\n"));
    const time = new Date(lock.now).toLocaleString([], { dateStyle: "medium", timeStyle: "short" });
    write(parts.time, lock.clock_lost ? "It does not know the time." : `It reads ${time}.`);
    showDisplay();
  }
  return { element, show };
}

function modeOf({ paired, setup }) {
  if (paired) return ["Paired", "success"];
  return setup ? ["Ready to pair", "accent"] : ["Wiped", "warning"];
}

function idleDisplay(lock) {
  if (lock.beeping) return ["Beep! Beep!"];
  if (lock.enrolling) return [lock.enrolling === "nfc" ? "Present a tag" : "Present a finger"];
  if (lock.lockout_ms > 0) return [`Shut for ${Math.ceil(lock.lockout_ms / 1000)} s`, "warning"];
  if (lock.paired) return ["PIN, then #"];
  return lock.setup ? ["Pair in the app"] : ["Press the inside button", "warning"];
}
