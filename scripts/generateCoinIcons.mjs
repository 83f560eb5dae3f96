// Writes src/assets/coinIcons.json, the SVG of each asset in the server's catalog.
// Usage: node scripts/generateCoinIcons.mjs <directory of the unpacked npm package @web3icons/core>
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const CATALOG_FILE = new URL('../server/migrations/0004_catalog.sql', import.meta.url);
const OUTPUT_FILE = new URL('../src/assets/coinIcons.json', import.meta.url);

// The package's APT and ARB token icons belong to other coins with the same symbols. The other
// entries replace a white or black background with the brand color.
const OVERRIDES = {
  APT: { iconPath: 'networks/background/aptos' },
  ARB: { iconPath: 'networks/background/arbitrum-one' },
  ATOM: { iconPath: 'tokens/mono/ATOM', backgroundColor: '#2E3148' },
  BNB: { iconPath: 'tokens/mono/BNB', backgroundColor: '#F3BA2F' },
  ETH: { iconPath: 'tokens/mono/ETH', backgroundColor: '#627EEA' },
  DOGE: {
    glyph:
      '<path stroke="#fff" stroke-width="2.4" d="M8.6 7h3.1a5 5 0 0 1 0 10H8.6z"/><path stroke="#fff" stroke-width="1.6" d="M5.8 12h7"/>',
    backgroundColor: '#C2A633',
  },
  CRV: { backgroundColor: '#14161A' },
  ELON: { backgroundColor: '#B5472F' },
  SHIB: { backgroundColor: '#E8352B' },
  SUSHI: { backgroundColor: '#0E0F23' },
};

const buildBackground = (color) => `<path fill="${color}" d="M24 0H0v24h24z"/>`;

async function listAssetSymbols() {
  const catalogSql = await readFile(CATALOG_FILE, 'utf8');
  const [assetsStatement] = catalogSql.match(/INSERT INTO assets [^;]+/);
  return [...assetsStatement.matchAll(/\(\d+, '(\w+)'/g)].map(([, symbol]) => symbol);
}

async function readPackageSvg(packageDirectory, iconPath) {
  const moduleFile = path.join(packageDirectory, 'dist/svgs', `${iconPath}.svg.js`);
  const { default: svg } = await import(pathToFileURL(moduleFile));
  return svg;
}

async function buildIconSvg(packageDirectory, symbol) {
  const {
    iconPath = `tokens/background/${symbol}`,
    glyph,
    backgroundColor,
  } = OVERRIDES[symbol] ?? {};
  // CoinIcon clips the icon itself, so the package's square clip path is removed.
  let content = (glyph ?? (await readPackageSvg(packageDirectory, iconPath)))
    .replaceAll(/>\s+/g, '>')
    .replaceAll(/<\/?svg[^>]*>|<clipPath.*?<\/clipPath>| clip-path="[^"]*"/g, '')
    .replace('<defs></defs>', '')
    .replaceAll(/(id="|#)[\w-]+__/g, '$1{idPrefix}');
  if (backgroundColor) {
    content = buildBackground(backgroundColor) + content.replace(buildBackground('#fff'), '');
  }
  return `<svg viewBox="0 0 24 24" fill="none">${content}</svg>`;
}

const [packageDirectory] = process.argv.slice(2);
if (!packageDirectory) {
  console.error('Usage: node scripts/generateCoinIcons.mjs <directory of @web3icons/core>');
  process.exit(1);
}

const svgsBySymbol = {};
for (const symbol of await listAssetSymbols()) {
  svgsBySymbol[symbol] = await buildIconSvg(packageDirectory, symbol);
}
await writeFile(OUTPUT_FILE, `${JSON.stringify(svgsBySymbol, null, 2)}\n`);
