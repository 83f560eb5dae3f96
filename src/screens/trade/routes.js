/** @type {import('../../navigation/areaRoutes').AreaRoutes} */
export const tradeRoutes = {};
