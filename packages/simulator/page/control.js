const TOAST_MS = 5000;
let toastTimer;

/** Fires `changed` after each action, so that the page reads the world again at once. */
export const world = new EventTarget();

export async function call(method, path, body) {
  const response = await fetch(`/sim${path}`, {
    method,
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(method === "GET" ? 10_000 : 60_000),
  });
  const answer = await response.json();
  if (!response.ok) throw new Error(answer.message);
  return answer;
}

export function toast(message) {
  const element = document.getElementById("toast");
  element.textContent = message;
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => element.replaceChildren(), TOAST_MS);
}

/** Does something to the world. Resolves to null if it failed, having said why. */
export async function act(method, path, body) {
  try {
    return await call(method, path, body);
  } catch (error) {
    toast(`That did not work. ${error.message}`);
    return null;
  } finally {
    world.dispatchEvent(new Event("changed"));
  }
}
