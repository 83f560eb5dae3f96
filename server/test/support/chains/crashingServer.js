// A child process that runs the server with real gateways. After it receives the name of a
// withdrawal step, it sends itself SIGKILL on reaching that step.
import { createDevServer } from '../../../dev/createDevServer.js';
import { loadChainConfig } from '../../../src/chains/chainConfig.js';
import { createChainGateways } from '../../../src/chains/createChainGateways.js';

const { config, environment } = JSON.parse(process.argv[2]);
const chainGateways = createChainGateways(loadChainConfig(environment));
const [gateway] = Object.values(chainGateways);
const server = await createDevServer({ config, chainGateways });
const { mail } = server.context.services;
const { signWithdrawal, broadcastTransaction, findOutcome } = gateway;
const { enqueueMail } = mail;
let crashStep = null;

function crashIfAt(step) {
  if (step === crashStep) {
    process.kill(process.pid, 'SIGKILL');
  }
}

gateway.signWithdrawal = async (withdrawal, pendingTransactions) => {
  crashIfAt('before signing');
  const transaction = await signWithdrawal(withdrawal, pendingTransactions);
  crashIfAt('between signing and storing');
  return transaction;
};

gateway.broadcastTransaction = async (transaction) => {
  crashIfAt('between storing and broadcasting');
  await broadcastTransaction(transaction);
  crashIfAt('after broadcasting');
};

gateway.findOutcome = async (transaction) => {
  const outcome = await findOutcome(transaction);
  if (outcome) {
    crashIfAt('after mining');
  }
  return outcome;
};

// This e-mail is enqueued after the ledger entries are written and before they commit.
mail.enqueueMail = (client, message) => {
  if (message.template === 'transfers.withdrawalCompleted') {
    crashIfAt('during settlement');
  }
  return enqueueMail(client, message);
};

process.on('message', (step) => {
  crashStep = step;
  process.send('scheduled');
});
process.on('disconnect', () => process.exit());
process.send({ port: await server.start() });
