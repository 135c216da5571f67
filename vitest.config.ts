import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    // Loading the server anew for each file would take longer than most files' tests.
    isolate: false,
    maxWorkers: "100%",
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: "node",
          include: ["packages/*/test/**/*.test.ts", "tests/**/*.test.ts"],
          exclude: ["tests/acceptance/**"],
        },
      },
      {
        extends: true,
        test: {
          name: "browser",
          include: ["tests/acceptance/**/*.test.ts"],
          setupFiles: ["tests/acceptance/harnessSetup.ts"],
          testTimeout: 120_000,
        },
      },
    ],
  },
});
