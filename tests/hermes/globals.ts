// What the app has and Hermes's command line lacks. Add nothing that a phone would not have.
import { Buffer } from "buffer/";
import { TextDecoder } from "expo/src/winter/TextDecoder";

// From Expo and React Native.
Object.assign(globalThis, {
  TextDecoder,
  queueMicrotask: (run) => void Promise.resolve().then(run),
});
Symbol.asyncIterator ??= Symbol.for("Symbol.asyncIterator");

// Built into the app's Hermes, which is newer than the last command line that was published.
Object.assign(globalThis, {
  TextEncoder: class {
    encode = (text) => Uint8Array.from(Buffer.from(text));
  },
  atob: (text) => Buffer.from(text, "base64").toString("latin1"),
});
for (const kind of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
  Object.defineProperty(kind.prototype, "at", {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}
