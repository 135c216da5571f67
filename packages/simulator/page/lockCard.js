import { deviceCard, write } from "./card.js";
import { act, toast } from "./control.js";

const KEYS = [..."123456789*0#"];
const KEY_NAMES = { "*": "Clear", "#": "Enter" };
const MAX_DIGITS = 12;
const VERDICT_MS = 2500;

export function lockCard(first) {
  let lock = first;
  let typed = "";
  let verdict = null;
  let verdictTimer;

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

  async function attempt(reader, body) {
    const isEnrolling = lock.enrolling === { tag: "nfc", finger: "fingerprint" }[reader];
    const answer = await act("POST", `${path}/${reader}`, body);
    if (!answer) return;
    if (isEnrolling) verdict = ["Read. See the app"];
    else verdict = answer.granted ? ["Accepted", "success"] : ["Refused", "danger"];
    clearTimeout(verdictTimer);
    verdictTimer = setTimeout(() => {
      verdict = null;
      showDisplay();
    }, VERDICT_MS);
    showDisplay();
  }

  function press(key) {
    if (key === "#" && typed) attempt("keypad", { code: typed });
    typed = key in KEY_NAMES ? "" : (typed + key).slice(0, MAX_DIGITS);
    verdict = null;
    showDisplay();
  }

  for (const key of KEYS) {
    const button = Object.assign(document.createElement("button"), { textContent: key });
    if (key in KEY_NAMES) button.setAttribute("aria-label", `${key} ${KEY_NAMES[key]}`);
    button.addEventListener("click", () => press(key));
    parts.keys.append(button);
  }
  parts.keys.addEventListener("keydown", (event) => {
    if (event.ctrlKey || event.metaKey) return;
    if (KEYS.includes(event.key)) press(event.key);
    // Enter then finishes a typed code, and does not repeat the key that was last clicked.
    if (/^\d$/.test(event.key)) parts.keys.lastChild.focus();
    if (event.key === "Backspace" || event.key === "Escape") press("*");
  });

  function showDisplay() {
    const shown = lock.battery_pct === 0 ? ["No power", "danger"] : typed ? [typed] : verdict;
    write(parts.display, ...(shown ?? idleDisplay(lock)));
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
