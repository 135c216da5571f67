import { ensureChrome } from "./lib/chrome.mjs";

console.log(`The browser tests use ${await ensureChrome()}`);
