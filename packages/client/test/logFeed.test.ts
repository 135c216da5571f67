import { describe, expect, it } from "vitest";
import { createStore } from "zustand/vanilla";
import { LogFeed } from "../src/select/logFeed";

const event = (seq, result = "granted") => ({
  id: `e${seq}`,
  seq,
  occurred_at: seq,
  method: "pin",
  result,
});

/** A feed whose pages are answered by the test, in any order. */
function followed(filter = {}) {
  const requests = [];
  const store = createStore(() => ({ locks: new Map(), connection: "online" }));
  let listener;
  const logs = {
    page: (_, after) => new Promise((resolve, reject) => requests.push({ after, resolve, reject })),
    subscribe: (given) => ((listener = given), () => undefined),
  };
  const feed = new LogFeed({ logs, store }, filter);
  feed.follow();
  return {
    feed,
    store,
    requests,
    live: (events) => listener(events),
    shown: () => feed.store.getState().events.map(({ seq }) => seq),
    async answer(index, seqs, next = null, cached = false) {
      requests[index].resolve({ items: seqs.map((seq) => event(seq)), next, cached });
      await Promise.resolve();
    },
  };
}

describe("a live log", () => {
  it("keeps an event that arrives while the first page loads, once", async () => {
    const { live, answer, shown } = followed();
    live([event(3), event(2)]);
    await answer(0, [2, 1]);
    live([event(3)]);
    expect(shown()).toEqual([3, 2, 1]);
  });

  it("shows no live event that the filter excludes", async () => {
    const { live, answer, shown } = followed({ result: "denied" });
    await answer(0, []);
    live([event(1), event(2, "denied")]);
    expect(shown()).toEqual([2]);
  });

  it("leaves an old upload for its own page, so that the list has no hole", async () => {
    const { feed, live, answer, shown } = followed();
    await answer(0, [9, 7], "after 7");
    live([event(8), event(1)]);
    expect(shown()).toEqual([9, 8, 7]);
    void feed.more();
    await answer(1, [5, 1]);
    expect(shown()).toEqual([9, 8, 7, 5, 1]);
  });

  it("does not let a slow page overwrite a later fetch", async () => {
    const { live, answer, shown } = followed();
    live(null);
    await answer(1, [2, 1]);
    await answer(0, [1]);
    expect(shown()).toEqual([2, 1]);
  });

  it("keeps what it shows when an older page fails, and asks for that page again", async () => {
    const { feed, requests, answer, shown } = followed();
    await answer(0, [9], "after 9");
    const more = feed.more();
    requests[1].reject(new Error("No"));
    await more;
    expect(shown()).toEqual([9]);
    void feed.retry();
    expect(requests[2].after).toBe("after 9");
  });

  it("replaces the device's copy once the server is back", async () => {
    const { feed, store, answer, shown } = followed();
    store.setState({ connection: "offline" });
    await answer(0, [1], null, true);
    store.setState({ connection: "online" });
    await answer(1, [2, 1]);
    expect([shown(), feed.store.getState().cached]).toEqual([[2, 1], false]);
  });
});
