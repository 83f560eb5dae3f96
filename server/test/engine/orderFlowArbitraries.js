import fc from 'fast-check';

export const TRADER_COUNT = 6;

/** A price as basis points from the current one. */
const priceOffset = fc.oneof(
  fc.integer({ min: -30, max: 30 }),
  fc.integer({ min: -600, max: 600 }),
);

const createOptional = (arbitrary) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, { arbitrary, weight: 1 });

function createAction(name, weight, fields) {
  const traderIndex = fc.nat(TRADER_COUNT - 1);
  return { weight, arbitrary: fc.record({ name: fc.constant(name), traderIndex, ...fields }) };
}

const stepCount = fc.integer({ min: 1, max: 6000 });
const targetIndex = fc.nat(20);

const orderFields = {
  side: fc.constantFrom('buy', 'sell'),
  type: fc.constantFrom('limit', 'limit', 'market'),
  timeInForce: fc.constantFrom('gtc', 'gtc', 'gtc', 'ioc', 'fok', 'post_only'),
  stepCount,
  priceOffset,
  triggerOffset: createOptional(priceOffset),
};

export const actionArbitrary = fc.oneof(
  createAction('placeSpotOrder', 8, orderFields),
  createAction('buyForQuote', 1, {
    cents: fc.integer({ min: 400, max: 50_000 }),
    triggerOffset: createOptional(priceOffset),
  }),
  createAction('openPosition', 10, {
    ...orderFields,
    tpOffset: createOptional(priceOffset),
    slOffset: createOptional(priceOffset),
  }),
  createAction('closePosition', 4, { ...orderFields, targetIndex }),
  createAction('updatePosition', 1, {
    targetIndex,
    trailingStopPct: createOptional(fc.constantFrom('0.5', '3', null)),
    marginPct: fc.integer({ min: 50, max: 200 }),
  }),
  createAction('amendOrder', 2, {
    targetIndex,
    stepCount,
    priceOffset: createOptional(priceOffset),
  }),
  createAction('cancelOrder', 1, { targetIndex }),
  createAction('movePrice', 2, {
    priceOffset: fc.oneof(priceOffset, fc.integer({ min: -2500, max: 3000 })),
  }),
  createAction('passFundingTime', 1, {}),
);
