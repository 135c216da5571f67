/** The workspaces that each one's source may import. Tests may import any. */
const MAY_IMPORT = {
  "packages/domain": [],
  "packages/protocol": ["domain"],
  "packages/client": ["domain", "protocol"],
  "packages/server": ["domain", "protocol"],
  "packages/firmware": ["domain", "protocol"],
  "packages/simulator": ["domain", "protocol", "firmware"],
  "packages/hub": ["domain", "protocol", "firmware"],
  "packages/cli": ["domain", "protocol", "client", "server", "firmware", "simulator", "hub"],
  mobile: ["domain", "protocol", "client"],
};

/**
 * The parts of each source folder, from the ground up. A part imports only itself and the layers
 * before its own. Parts that share a layer, with a space between them, do not import each other.
 * `*.ts` is the files that lie directly in the folder and are not named in another layer.
 */
const FOLDER_LAYERS = {
  "packages/domain/src": ["rules", "entities", "api importing", "index.ts"],
  "packages/protocol/src": ["primitives", "*.ts", "index.ts"],
  "packages/client/src": [
    "platform",
    "storage",
    "keys",
    "rules",
    "serverLink lockLink",
    "actions",
    "views",
    "session",
    "client.ts",
    "select",
    "importing",
    "index.ts",
  ],
  "packages/server/src": [
    "common",
    "storage",
    "queries",
    "presenters",
    "rules",
    "realtime",
    "routes",
    "http",
    "server.ts",
    "fake index.ts",
  ],
  "packages/firmware/src": ["*.ts", "lock gateway", "index.ts"],
  "packages/simulator/src": ["*.ts", "core.ts http", "index.ts"],
  "packages/hub/src": ["driver.ts", "standIn matter", "*.ts simulated", "index.ts"],
  "packages/cli/src": [
    "*.ts",
    "output",
    "device",
    "hosting",
    "commands",
    "program.ts",
    "main.ts index.ts",
  ],
  "mobile/src": [
    "constants themes utils",
    "stores",
    "platform",
    "components/ui",
    "hooks",
    "components/forms components/lists components/shell",
    "components/unlock",
    "components/helpers",
    "components/auth components/grants components/groups",
    "components/access components/pairing components/people",
    "components/gateways components/importing components/lockdown components/logs components/transfers",
    "components/locks-settings",
    "components/settings",
    "components/locks",
    "context",
  ],
};

const WORKSPACES = "^(packages|mobile)/";
const SOURCE = "^(packages/[^/]+/src|mobile/app|mobile/src)/";
const PORTABLE = "^packages/(domain|protocol|client|firmware)/src/";
const TESTS = ["^(tests|bench)/", "/(test|tests|__tests__|__mocks__)/", "\\.test\\.tsx?$"];
const LIBRARIES = "node_modules/";

const workspaceRules = Object.entries(MAY_IMPORT).map(([workspace, allowed]) => ({
  name: `layer-${workspace.replace("packages/", "")}`,
  comment: `${workspace} may import ${allowed.join(", ") || "no other workspace"}.`,
  from: { path: `^${workspace}/(src|app)/`, pathNot: TESTS },
  to: {
    path: WORKSPACES,
    pathNot: [LIBRARIES, `^${workspace}/`, ...allowed.map((name) => `^packages/${name}/`)],
  },
}));

const folderRules = Object.entries(FOLDER_LAYERS).flatMap(([root, names]) => {
  const layers = names.map((layer) => layer.split(" "));
  const namedFiles = layers.flat().filter((part) => /^\w+\.ts$/.test(part));
  const pathOf = (part) =>
    part === "*.ts" ? `^${root}/(?!${namedFiles.join("|")})[^/]+$` : `^${root}/${part}(?:/|$)`;
  return [
    ...layers.flatMap((layer, level) =>
      layer.map((part) => ({
        name: "no-upward-import",
        from: { path: pathOf(part) },
        to: { path: `^${root}/`, pathNot: [part, ...layers.slice(0, level).flat()].map(pathOf) },
      }))
    ),
    {
      name: "add-it-to-FOLDER_LAYERS",
      from: {},
      to: { path: `^${root}/`, pathNot: layers.flat().map(pathOf) },
    },
  ];
});

const otherRules = [
  {
    name: "no-node-modules-on-phones",
    comment: "This code runs on phones. Clock, randomness, storage and radio are passed in.",
    from: { path: [PORTABLE, "^mobile/(app|src)/"], pathNot: [...TESTS, "/primitives/node\\.ts$"] },
    to: { dependencyTypes: ["core"] },
  },
  {
    name: "no-ui-in-portable-packages",
    comment: "The command line and the server run this code too. Use zustand/vanilla for stores.",
    from: { path: PORTABLE, pathNot: "/primitives/phone\\.ts$" },
    to: { path: [`${LIBRARIES}@?(react|expo)[-/]`, `${LIBRARIES}zustand/(|esm/)(index|react)`] },
  },
  {
    name: "navigation-only-in-layouts",
    comment: "Screens use expo-router, so that an Expo upgrade touches only the layout files.",
    from: { pathNot: "^mobile/app/(|.*/)_layout\\.tsx$" },
    to: { path: `${LIBRARIES}@react-navigation/` },
  },
  {
    name: "routes-are-not-imported",
    from: { path: "^mobile/src/" },
    to: { path: "^mobile/app/" },
  },
  {
    name: "no-test-code-in-source",
    from: { path: SOURCE, pathNot: TESTS },
    to: { path: TESTS, pathNot: LIBRARIES },
  },
  {
    name: "no-cycles",
    from: { path: WORKSPACES },
    to: { circular: true },
  },
  {
    name: "no-unresolved",
    comment: "An import that is not found escapes every other rule.",
    from: { path: SOURCE },
    to: { couldNotResolve: true },
  },
];

module.exports = {
  forbidden: [...workspaceRules, ...folderRules, ...otherRules].map((rule) => ({
    severity: "error",
    ...rule,
  })),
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
