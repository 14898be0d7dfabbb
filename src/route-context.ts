/** The route modules, found by Metro at build time. */
export const routeContext = require.context("./app", true, /\.tsx$/);
