/** @type {import('../../navigation/areaRoutes').AreaRoutes} */
export const chartRoutes = {};
