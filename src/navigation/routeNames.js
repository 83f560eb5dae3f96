/** Routes of the stack. Comments list their params. */
export const ROUTES = {
  tabs: 'Tabs',
  welcome: 'Welcome',
  signInCode: 'SignInCode', // { email, resendAtMs }
  securitySetup: 'SecuritySetup',
  pinLocked: 'PinLocked',
  deletionPending: 'DeletionPending',
  chart: 'Chart', // { symbol }
  orderDetail: 'OrderDetail', // { orderId }
  positionDetail: 'PositionDetail', // { positionId }
  conversionHistory: 'ConversionHistory',
  conversionDetail: 'ConversionDetail', // { quoteId, isResult? }
  assetDetail: 'AssetDetail', // { asset }
  ledgerEntryDetail: 'LedgerEntryDetail', // { entryId }
  statement: 'Statement',
  deposit: 'Deposit', // { asset? }
  withdraw: 'Withdraw', // { asset? }
  transferHistory: 'TransferHistory', // { type? }
  transferDetail: 'TransferDetail', // { transferId }
  support: 'Support',
  newSupportRequest: 'NewSupportRequest', // { category?, reference?: { type: 'order' | 'transfer', id } }
  supportThread: 'SupportThread', // { requestId }
  profile: 'Profile',
  verification: 'Verification',
  verificationForm: 'VerificationForm',
  changePin: 'ChangePin',
  resetPin: 'ResetPin',
  passkeys: 'Passkeys',
  devices: 'Devices',
  legal: 'Legal',
};

/** Routes of the bottom tabs. Open one with `navigateToTab`. */
export const TABS = {
  markets: 'Markets',
  trade: 'Trade', // { mode?: 'spot' | 'convert', side?, fromAsset?, toAsset? }
  futures: 'Futures', // { side? }
  orders: 'Orders', // { section? }
  wallet: 'Wallet',
};
