export const postQuote = (trader, fromAmount, fromAsset, toAsset) =>
  trader.api.post('/convert/quote').send({ fromAsset, toAsset, fromAmount: fromAmount.toString() });

export const postExecution = (trader, quote) =>
  trader.api.post('/convert/execute').send({ quoteId: quote.id });

export async function createQuote(...quoteArguments) {
  const { body } = await postQuote(...quoteArguments).expect(200);
  return body;
}

/** Quotes and executes a conversion, and returns the executed quote. */
export async function convertAmount(trader, ...quoteArguments) {
  const quote = await createQuote(trader, ...quoteArguments);
  const { body } = await postExecution(trader, quote).expect(200);
  return body;
}
