export const buildSupportRequest = (overrides) => ({
  id: '1042',
  userId: 'user-1',
  category: 'deposit',
  subject: 'Deposit not showing',
  description: 'I sent 500 USDT.',
  attachments: [],
  reference: null,
  status: 'open',
  channelId: 'channel-1',
  unreadCount: 0,
  lastMessageText: 'I sent 500 USDT.',
  lastMessageAt: '2027-01-05T09:38:00.000Z',
  createdAt: '2027-01-05T09:38:00.000Z',
  ...overrides,
});

export const buildSupportMessage = ({ id = '1', ...overrides } = {}) => ({
  id,
  requestId: '1042',
  clientMessageId: `client-message-${id}`,
  sender: 'trader',
  text: 'I sent 500 USDT.',
  attachments: [],
  createdAt: '2027-01-05T09:38:00.000Z',
  ...overrides,
});
