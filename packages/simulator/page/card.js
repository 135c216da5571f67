import { act, toast } from "./control.js";

const VALUE_OF = { checkbox: "checked", text: "value" };

/** A copy of a template, with the elements that have a `data-part` by that name. */
export function fromTemplate(id) {
  const element = document.getElementById(id).content.firstElementChild.cloneNode(true);
  const named = [...element.querySelectorAll("[data-part]")];
  return { element, parts: Object.fromEntries(named.map((part) => [part.dataset.part, part])) };
}

/** Leaves equal text alone, or a screen reader would repeat it at every refresh. */
export function write(element, text, tone = "") {
  if (element.textContent !== text) element.textContent = text;
  element.dataset.tone = tone;
}

/** What locks and gateways share: a name, a reset, and inputs named after the fields they set. */
export function deviceCard(kind, hardwareId, actions = {}) {
  const { element, parts } = fromTemplate(`${kind}-template`);
  const path = `/${kind}s/${encodeURIComponent(hardwareId)}`;
  const inputs = [...element.querySelectorAll("input[name]")];
  const beingChanged = new Set();
  element.setAttribute("aria-label", `${kind === "lock" ? "Lock" : "Gateway"} ${hardwareId}`);
  write(parts.name, hardwareId);

  for (const input of inputs) {
    input.addEventListener("input", () => beingChanged.add(input));
    input.addEventListener("change", async () => {
      const value = input[VALUE_OF[input.type] ?? "valueAsNumber"];
      await act("PATCH", path, { [input.name]: value });
      beingChanged.delete(input);
    });
  }

  async function factoryReset() {
    if (!confirm(`Reset ${hardwareId}? It forgets all that it holds.`)) return;
    if (await act("POST", `${path}/factory-reset`)) toast(`${hardwareId} is reset.`);
  }
  for (const button of element.querySelectorAll("[data-action]")) {
    const run = { "factory-reset": factoryReset, ...actions }[button.dataset.action];
    button.addEventListener("click", () => run());
  }

  function show(device) {
    element.classList.toggle("beeping", device.beeping === true);
    for (const input of inputs.filter((input) => !beingChanged.has(input))) {
      input[VALUE_OF[input.type] ?? "value"] = device[input.name];
    }
  }
  return { element, parts, path, show };
}

/** Shows `items` in a container. A card that stays keeps its focus and what was typed in it. */
export function cardList(container, createCard) {
  let cards = new Map();
  return (items, keyOf) => {
    const next = new Map();
    items.forEach((item, at) => {
      const key = keyOf(item, at);
      next.set(key, cards.get(key) ?? createCard(item));
      next.get(key).show?.(item);
    });
    for (const [key, card] of cards) if (!next.has(key)) card.element.remove();
    [...next.values()].forEach(({ element }, at) => {
      if (container.children[at] !== element)
        container.insertBefore(element, container.children[at]);
    });
    cards = next;
  };
}
