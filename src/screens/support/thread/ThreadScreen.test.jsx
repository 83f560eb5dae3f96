import { act, screen, waitFor } from '@testing-library/react-native';
import { createProblemResponse } from '../../../../dev/fakes/createFakeApi';
import { enterText, pressControl } from '../../../../test/formActions';
import { buildPickedImage, mockUploadRequests } from '../../../../test/mockUploadRequests';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { reopenScreen } from '../../../../test/reopenScreen';
import { buildSupportMessage, buildSupportRequest } from '../../../../test/supportFixtures';
import { streamInterrupted } from '../../../store/connectionSlice';
import { ThreadScreen } from './ThreadScreen';

jest.useFakeTimers();

const MESSAGES_ROUTE = 'GET /support-requests/1042/messages';
const SEND_ROUTE = 'POST /support-requests/1042/messages';
const READ_MARK_ROUTE = 'PUT /support-requests/1042/read-mark';

const REPLY = buildSupportMessage({ id: '2', sender: 'agent', text: 'We can see your deposit.' });

/** `storedMessages` is the server's list, newest first. */
async function renderThread({ request, replies = [] } = {}) {
  const storedMessages = [...replies, buildSupportMessage()];
  const rendered = await renderWithProviders(<ThreadScreen />, {
    params: { requestId: '1042' },
    services: { imagePicker: { pickImages: async () => [buildPickedImage()] } },
    routes: {
      'GET /support-requests/1042': buildSupportRequest(request),
      [MESSAGES_ROUTE]: { items: storedMessages, nextCursor: null },
      [READ_MARK_ROUTE]: buildSupportRequest(),
    },
  });
  await screen.findByText('I sent 500 USDT.');
  return { ...rendered, storedMessages };
}

async function sendText(text) {
  await enterText('Write a message', text);
  await pressControl('Send');
}

test('shows an agent reply from the socket', async () => {
  const { socket } = await renderThread();
  await act(async () => socket.sendAgentReply({ channelId: 'channel-1', ...REPLY }));
  expect(screen.getByText(REPLY.text)).toBeOnTheScreen();
});

test('a reconnect adds the missed reply and repeats none', async () => {
  const { socket, storedMessages } = await renderThread();
  await act(async () => socket.sendAgentReply({ channelId: 'channel-1', ...REPLY }));

  storedMessages.unshift(
    buildSupportMessage({ id: '3', sender: 'agent', text: 'It has arrived.' }),
    REPLY,
  );
  await act(async () => socket.dropConnection());

  await screen.findByText('It has arrived.');
  expect(screen.getAllByText(REPLY.text)).toHaveLength(1);
});

test('polls for replies while the socket is down', async () => {
  const { store, storedMessages } = await renderThread();
  storedMessages.unshift(REPLY);
  await act(async () => store.dispatch(streamInterrupted()));
  expect(await screen.findByText(REPLY.text)).toBeOnTheScreen();
});

test('a message shows as sending until the server stores it', async () => {
  const { fakeApi } = await renderThread();
  let respond;
  fakeApi.routes[SEND_ROUTE] = ({ body }) =>
    new Promise((resolve) => {
      respond = () => resolve(buildSupportMessage({ id: '2', ...body }));
    });

  await sendText('Any news?');
  await waitFor(() => expect(respond).toBeDefined());
  expect(screen.getByText('Sending…')).toBeOnTheScreen();

  await act(async () => respond());
  await waitFor(() => expect(screen.queryByText('Sending…')).toBeNull());
  expect(screen.getAllByText('Any news?')).toHaveLength(1);
});

test('Retry sends a failed message with the same clientMessageId', async () => {
  const { fakeApi } = await renderThread();
  fakeApi.routes[SEND_ROUTE] = createProblemResponse(503, 'service_unavailable');
  await sendText('Any news?');
  await screen.findByText(/^Not sent/);

  await pressControl('Retry');
  await screen.findByText(/^Not sent/);
  const [firstAttempt, secondAttempt] = fakeApi.listRequests(SEND_ROUTE);
  expect(secondAttempt.body).toEqual(firstAttempt.body);
});

test('a stored message whose reply was lost appears once, as sent', async () => {
  const { fakeApi, storedMessages } = await renderThread();
  fakeApi.routes[SEND_ROUTE] = ({ body }) => {
    storedMessages.unshift(buildSupportMessage({ id: '2', ...body }));
    return createProblemResponse(504, 'unknown');
  };
  await sendText('Any news?');
  await waitFor(() => expect(screen.queryByText(/^(Sending|Not sent)/)).toBeNull());
  expect(screen.getAllByText('Any news?')).toHaveLength(1);
});

test('marks a visible reply as read', async () => {
  const { fakeApi } = await renderThread({ request: { unreadCount: 1 }, replies: [REPLY] });
  await waitFor(() =>
    expect(fakeApi.listRequests(READ_MARK_ROUTE)).toMatchObject([{ body: { messageId: '2' } }]),
  );
});

test('a screenshot stays in the composer when the thread is reopened', async () => {
  const uploadRequests = mockUploadRequests();
  const { navigationRef } = await renderThread();
  await pressControl('Add screenshots');
  await act(async () => uploadRequests[0].respond(200, { id: 'upload-1' }));
  await reopenScreen(navigationRef);
  expect(await screen.findByRole('button', { name: 'Remove screenshot.png' })).toBeOnTheScreen();
});
