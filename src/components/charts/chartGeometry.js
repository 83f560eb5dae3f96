// Coordinates are floats. Every amount that a chart prints comes from its decimal string.

/** Maps `domain` linearly onto `range`. An empty domain maps to the middle of the range. */
export function createLinearScale([domainStart, domainEnd], [rangeStart, rangeEnd]) {
  const domainSize = domainEnd - domainStart;
  return (value) =>
    rangeStart + (rangeEnd - rangeStart) * (domainSize ? (value - domainStart) / domainSize : 0.5);
}

export const getExtent = (values) => [Math.min(...values), Math.max(...values)];

/** @param {[number, number][]} coordinates */
export const buildLinePath = (coordinates) =>
  coordinates
    .map(([x, y], index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');

/** Builds the area between a line and `baselineY`. */
export const buildAreaPath = (coordinates, baselineY) =>
  `${buildLinePath(coordinates)}V${baselineY}H${coordinates[0][0].toFixed(1)}Z`;

export const buildRectanglePath = (x, y, width, height) =>
  `M${x.toFixed(1)} ${y.toFixed(1)}h${width.toFixed(1)}v${height.toFixed(1)}h-${width.toFixed(1)}Z`;
