import { bytesToHex } from 'viem';
import { mnemonicToAccount, privateKeyToAccount } from 'viem/accounts';

const HOT_WALLET_PATH = "m/44'/60'/0'/0/0";
const DEPOSIT_PARENT_PATH = "m/44'/60'/1'/0";

export function createEvmKeys(mnemonic) {
  const depositParentKey = mnemonicToAccount(mnemonic, { path: DEPOSIT_PARENT_PATH }).getHdKey();
  return {
    hotAccount: mnemonicToAccount(mnemonic, { path: HOT_WALLET_PATH }),
    getDepositAccount: (addressIndex) =>
      privateKeyToAccount(bytesToHex(depositParentKey.deriveChild(addressIndex).privateKey)),
  };
}
