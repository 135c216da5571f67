import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

const SOURCE = ["packages/*/src/**/*.ts", "mobile/{app,src}/**/*.{ts,tsx}"];
const TESTS = ["**/*.test.*", "**/{test,tests,__tests__,__mocks__}/**"];
const PORTABLE = ["packages/{domain,protocol,client,firmware}/src/**/*.ts"];

const NO_MATH_RANDOM = {
  object: "Math",
  property: "random",
  message: "PINs, keys and ids need secure randomness. Use the random source that is passed in.",
};

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/.cache", "**/.data", "mobile/{android,ios}"]),
  {
    files: ["mobile/**/*.{js,cjs,mjs,ts,tsx}"],
    extends: [expo],
    rules: {
      // These parse every imported library to find what tsc and dependency-cruiser already report.
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-duplicates": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  tseslint.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      eqeqeq: ["error", "smart"],
      "no-restricted-properties": ["error", NO_MATH_RANDOM],
      "no-warning-comments": ["error", { terms: ["todo", "fixme"] }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      // Metro loads fonts and pictures through require.
      "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(png|ttf|json)$"] }],
    },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    files: ["mobile/{app,src}/**/*.{ts,tsx}"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "CallExpression[callee.name=/^(useDeferredValue|(use|start)Transition)$/]",
          message:
            "FlashList changes itself as it renders, and crashes after a render that React drops. Defer only what is also the list's `subject`.",
        },
      ],
    },
  },
  {
    files: PORTABLE,
    rules: {
      "no-restricted-globals": [
        "error",
        ...["Buffer", "process", "crypto", "window", "document", "localStorage"].map((name) => ({
          name,
          message: "This package runs on phones, in browsers and on Node. Pass the facility in.",
        })),
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[object.name=/^(describe|it|test)$/][property.name=/^(only|skip|todo)$/]",
          message: "Every test runs.",
        },
      ],
    },
  },
  {
    // Babel, Metro and Jest read CommonJS, and a Jest mock factory cannot use import.
    files: ["**/*.cjs", "mobile/**/*.js", "mobile/jest*", ...TESTS.map((glob) => `mobile/${glob}`)],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  }
);
