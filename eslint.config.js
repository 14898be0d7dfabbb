import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

/** The app's layers, outermost first. A layer imports only from itself and the layers after it. */
const APP_LAYERS = [
  ["app"],
  ["lib/components"],
  ["lib/hooks"],
  ["lib/contexts"],
  ["lib/store"],
  ["lib/api", "lib/data"],
  ["lib/services", "lib/text"],
];

const DEV_IMPORT = { regex: "(^|/)dev/", message: "Only tests and scripts import dev/." };
const TEST_IMPORT = { regex: "(^|/)tests/", message: "Only tests and scripts import tests/." };
const SERVER_IMPORT = { regex: "(^|/)server(/|$)", message: "The app does not import the server." };
const APP_IMPORT = { regex: "^@/|/src/(lib|app)/", message: "Only the app imports src/." };
const PARENT_IMPORT = { regex: "^\\.\\./", message: "Import from another directory through @/." };
const APP_RESTRICTIONS = [DEV_IMPORT, TEST_IMPORT, SERVER_IMPORT, PARENT_IMPORT];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ["**/*.test.{ts,tsx}"],
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

function restrictLayerImports(directories, layerIndex) {
  const outerImports = APP_LAYERS.slice(0, layerIndex)
    .flat()
    .map((directory) => ({
      regex: `^@/src/${directory}/`,
      message: `src/${directory} is an outer layer; see APP_LAYERS.`,
    }));
  return restrictImports(
    directories.map((directory) => `src/${directory}/**`),
    [...APP_RESTRICTIONS, ...outerImports],
  );
}

export default defineConfig([
  globalIgnores(["**/.expo", "android", "ios", "dist"]),
  js.configs.recommended,
  {
    files: ["**/*.{ts,tsx}"],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    files: ["**/*.test.{ts,tsx}", "tests/**"],
    rules: { "@typescript-eslint/explicit-function-return-type": "off" },
  },
  { files: ["{src,dev}/**/*.{ts,tsx}"], extends: [reactHooks.configs.flat.recommended] },
  restrictImports(["src/**"], APP_RESTRICTIONS),
  ...APP_LAYERS.map(restrictLayerImports),
  restrictImports(["server/**"], [DEV_IMPORT, TEST_IMPORT, APP_IMPORT]),
  restrictImports(["contract/**"], [DEV_IMPORT, TEST_IMPORT, APP_IMPORT, SERVER_IMPORT]),
]);
