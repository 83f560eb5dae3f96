/** Opens a fresh install and leaves Welcome for Markets. */
export async function openAsVisitor(page) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Browse markets' }).click();
}
