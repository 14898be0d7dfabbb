/** Packages that ship untranspiled source. */
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@gorhom",
  "standard-navigation",
  "@shopify/flash-list",
  "@reduxjs",
  "immer",
  "react-redux",
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/tests"],
    testMatch: ["**/*.test.tsx"],
    testEnvironment: "<rootDir>/tests/app/support/environment.mjs",
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/app/support/setup.ts"],
    clearMocks: true,
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
  };
}

export default {
  projects: ["android", "ios"].map(createProject),
  testTimeout: 60_000,
  maxWorkers: 2,
};
