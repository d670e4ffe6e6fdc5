/** Shared by both entry points, since expo-router cannot use a routes directory outside its project. */
export const routeContext = require.context('../../app');
