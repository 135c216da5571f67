/** The workspaces that each one's source may import. Tests may import any. */
const MAY_IMPORT = {
  "packages/domain": [],
  "packages/protocol": ["domain"],
  "packages/client": ["domain", "protocol"],
  "packages/server": ["domain", "protocol"],
  "packages/firmware": ["domain", "protocol"],
  "packages/simulator": ["domain", "protocol", "firmware"],
  "packages/cli": ["domain", "protocol", "client", "server", "firmware", "simulator"],
  mobile: ["domain", "protocol", "client"],
};

const WORKSPACES = "^(packages|mobile)/";
const SOURCE = "^(packages/[^/]+/src|mobile/app|mobile/src)/";
const PORTABLE = "^packages/(domain|protocol|client|firmware)/src/";
const TESTS = ["^(tests|bench)/", "/(test|tests|__tests__|__mocks__)/", "\\.test\\.tsx?$"];
const LIBRARIES = "node_modules/";

const layerRules = Object.entries(MAY_IMPORT).map(([workspace, allowed]) => ({
  name: `layer-${workspace.replace("packages/", "")}`,
  comment: `${workspace} may import ${allowed.join(", ") || "no other workspace"}.`,
  from: { path: `^${workspace}/(src|app)/`, pathNot: TESTS },
  to: {
    path: WORKSPACES,
    pathNot: [LIBRARIES, `^${workspace}/`, ...allowed.map((name) => `^packages/${name}/`)],
  },
}));

const otherRules = [
  {
    name: "no-node-modules-on-phones",
    comment: "This code runs on phones. Clock, randomness, storage and radio are passed in.",
    from: { path: [PORTABLE, "^mobile/(app|src)/"], pathNot: TESTS },
    to: { dependencyTypes: ["core"] },
  },
  {
    name: "no-ui-in-portable-packages",
    comment: "The command line and the server run this code too. Use zustand/vanilla for stores.",
    from: { path: PORTABLE },
    to: { path: [`${LIBRARIES}@?(react|expo)[-/]`, `${LIBRARIES}zustand/(|esm/)(index|react)`] },
  },
  {
    name: "navigation-only-in-layouts",
    comment: "Screens use expo-router, so that an Expo upgrade touches only the layout files.",
    from: { pathNot: "^mobile/app/(|.*/)_layout\\.tsx$" },
    to: { path: `${LIBRARIES}@react-navigation/` },
  },
  {
    name: "no-test-code-in-source",
    from: { path: SOURCE, pathNot: TESTS },
    to: { path: TESTS, pathNot: LIBRARIES },
  },
  {
    name: "no-cycles",
    comment: "A cycle that a type-only import closes is gone at run time, and is allowed.",
    from: { path: WORKSPACES },
    to: { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } },
  },
  {
    name: "no-unresolved",
    comment: "An import that is not found escapes every other rule.",
    from: { path: SOURCE },
    to: { couldNotResolve: true },
  },
];

module.exports = {
  forbidden: [...layerRules, ...otherRules].map((rule) => ({ severity: "error", ...rule })),
  options: {
    doNotFollow: { path: LIBRARIES },
    exclude: { path: ["^(packages/[^/]+|mobile)/dist/", "^mobile/(\\.expo|android|ios)/"] },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: "tsconfig.imports.json" },
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "node", "default", "types"],
      mainFields: ["main", "module", "types"],
      extensions: [".ts", ".tsx", ".js", ".mjs", ".cjs", ".json", ".d.ts"],
    },
  },
};
