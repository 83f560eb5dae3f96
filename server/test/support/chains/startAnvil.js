import { createRequire } from 'node:module';
import {
  createTestClient,
  formatEther,
  formatUnits,
  getAddress,
  http,
  parseEther,
  parseUnits,
  publicActions,
  walletActions,
} from 'viem';
import {
  english,
  generateMnemonic,
  generatePrivateKey,
  mnemonicToAccount,
  privateKeyToAddress,
} from 'viem/accounts';
import { foundry } from 'viem/chains';
import { findFreePort } from '../findFreePort.js';
import { compileTestContracts } from './compileTestContracts.js';
import { startNodeProcess } from './startNodeProcess.js';
import { TEST_POLL_INTERVAL_MS } from './testChain.js';

const TOKEN_DECIMALS = 6;

// The platform package holds the binary whether or not install scripts ran.
function resolveAnvilPath() {
  const architecture = process.arch === 'x64' ? 'amd64' : process.arch;
  const fileName = process.platform === 'win32' ? 'anvil.exe' : 'anvil';
  return createRequire(import.meta.url).resolve(
    `@foundry-rs/anvil-${process.platform}-${architecture}/bin/${fileName}`,
  );
}

async function deployContract(client, { abi, evm }) {
  const hash = await client.deployContract({ abi, bytecode: `0x${evm.bytecode.object}` });
  await client.mine({ blocks: 1 });
  const { contractAddress } = await client.getTransactionReceipt({ hash });
  return { abi, address: getAddress(contractAddress) };
}

/**
 * Starts anvil with a USDT contract. The exchange's hot wallet is empty until `fundGas`.
 * `client` is a viem client with a funded account; `token`, `forwarder` and `gasConsumer` are
 * `{ abi, address }`.
 * @returns {Promise<import('./testChain.js').TestChain>}
 */
export async function startAnvil({ network = 'ERC20' } = {}) {
  const port = await findFreePort();
  const rpcUrl = `http://127.0.0.1:${port}`;
  const createClient = (account) =>
    createTestClient({
      mode: 'anvil',
      chain: foundry,
      account,
      cacheTime: 0,
      transport: http(rpcUrl, { retryCount: 0 }),
    })
      .extend(publicActions)
      .extend(walletActions);
  const listUnlockedAddresses = () => createClient().getAddresses();
  const stop = await startNodeProcess(
    resolveAnvilPath(),
    ['--host', '127.0.0.1', '--port', port, '--no-mining', '--silent'],
    listUnlockedAddresses,
  );

  const [payerAddress] = await listUnlockedAddresses();
  const client = createClient(payerAddress);
  const contracts = compileTestContracts();
  const token = await deployContract(client, contracts.TestToken);
  const forwarder = await deployContract(client, contracts.Forwarder);
  const gasConsumer = await deployContract(client, contracts.GasConsumer);
  const mnemonic = generateMnemonic(english);
  const hotWalletAddress = mnemonicToAccount(mnemonic).address;

  return {
    network,
    client,
    token,
    forwarder,
    gasConsumer,
    hotWalletAddress,
    environment: {
      CHAIN_POLL_INTERVAL_MS: TEST_POLL_INTERVAL_MS,
      EVM_MNEMONIC: mnemonic,
      [`${network}_RPC_URL`]: rpcUrl,
      [`${network}_CHAIN_ID`]: String(foundry.id),
      [`${network}_TOKENS`]: `USDT:${token.address}:${TOKEN_DECIMALS}`,
    },
    stop,

    fundGas: () => client.setBalance({ address: hotWalletAddress, value: parseEther('1') }),

    createRecipient: async () => privateKeyToAddress(generatePrivateKey()),

    sendPayment({ asset, address, amount }) {
      return asset === 'USDT'
        ? client.writeContract({
            ...token,
            functionName: 'transfer',
            args: [address, parseUnits(amount, TOKEN_DECIMALS)],
          })
        : client.sendTransaction({ to: address, value: parseEther(amount) });
    },

    mineBlocks: (blockCount) => client.mine({ blocks: blockCount }),

    async getBalance({ asset, address }) {
      return asset === 'USDT'
        ? formatUnits(
            await client.readContract({ ...token, functionName: 'balanceOf', args: [address] }),
            TOKEN_DECIMALS,
          )
        : formatEther(await client.getBalance({ address }));
    },
  };
}
