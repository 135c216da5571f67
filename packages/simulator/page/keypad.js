import { write } from "./card.js";

const KEYS = [..."123456789*0#"];
const KEY_NAMES = { "*": "Clear", "#": "Enter" };
const MAX_DIGITS = 12;
const VERDICT_MS = 2500;

/** Fills a card's keys and display. `idle` gives what the display says when nobody is typing. */
export function keypad(parts, { enter, idle, hasPower }) {
  let typed = "";
  let verdict = null;
  let verdictTimer;

  function showDisplay() {
    const shown = !hasPower() ? ["No power", "danger"] : typed ? [typed] : verdict;
    write(parts.display, ...(shown ?? idle()));
  }

  function announce(granted, text = granted ? "Accepted" : "Refused") {
    verdict = [text, granted ? "success" : "danger"];
    clearTimeout(verdictTimer);
    verdictTimer = setTimeout(() => {
      verdict = null;
      showDisplay();
    }, VERDICT_MS);
    showDisplay();
  }

  function press(key) {
    if (key === "#" && typed) enter(typed);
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

  return { showDisplay, announce };
}
