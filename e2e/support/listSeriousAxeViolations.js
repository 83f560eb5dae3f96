import AxeBuilder from '@axe-core/playwright';

/** Returns one line for each element with a serious or critical axe-core finding. */
export async function listSeriousAxeViolations(page) {
  // Legacy mode skips cross-origin frames, of which there are none, and needs no second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replaceAll(/ class="[^"]*"/g, '')}`),
    );
}
