import { defineConfig } from "vitest/config";

// Vitest runs the `.test.ts` files in Node. Jest runs the `.test.tsx` files, which render the app.
export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    include: ["{contract,dev,locales,scripts,server,src,tests}/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    maxWorkers: 2,
  },
});
