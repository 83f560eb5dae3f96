// Writes src/assets/coinIcons.json, the SVG of each asset in the server's catalog.
// Usage: node scripts/generateCoinIcons.mjs <directory of the unpacked npm package @web3icons/core>
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const CATALOG_FILE = new URL('../server/migrations/0004_catalog.sql', import.meta.url);
const OUTPUT_FILE = new URL('../src/assets/coinIcons.json', import.meta.url);

async function listAssetSymbols() {
  const catalogSql = await readFile(CATALOG_FILE, 'utf8');
  const [assetsStatement] = catalogSql.match(/INSERT INTO assets [^;]+/);
  return [...assetsStatement.matchAll(/\(\d+, '(\w+)'/g)].map(([, symbol]) => symbol);
}

async function readIconSvg(packageDirectory, symbol) {
  const moduleFile = path.join(packageDirectory, 'dist/svgs/tokens/background', `${symbol}.svg.js`);
  const { default: svg } = await import(pathToFileURL(moduleFile));
  return svg
    .replace(/^<svg [^>]+>/, '<svg viewBox="0 0 24 24" fill="none">')
    .replaceAll(/>\s+/g, '>')
    .replaceAll(/(id="|#)[\w-]+__/g, '$1{idPrefix}');
}

const [packageDirectory] = process.argv.slice(2);
if (!packageDirectory) {
  console.error('Usage: node scripts/generateCoinIcons.mjs <directory of @web3icons/core>');
  process.exit(1);
}

const svgsBySymbol = {};
for (const symbol of await listAssetSymbols()) {
  svgsBySymbol[symbol] = await readIconSvg(packageDirectory, symbol);
}
await writeFile(OUTPUT_FILE, `${JSON.stringify(svgsBySymbol, null, 2)}\n`);
