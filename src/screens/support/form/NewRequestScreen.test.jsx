import { act, screen, waitFor } from '@testing-library/react-native';
import { createProblemResponse } from '../../../../dev/fakes/createFakeApi';
import { enterText, pressControl } from '../../../../test/formActions';
import { buildPickedImage, mockUploadRequests } from '../../../../test/mockUploadRequests';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { reopenScreen } from '../../../../test/reopenScreen';
import { buildSupportRequest } from '../../../../test/supportFixtures';
import { ROUTES } from '../../../navigation/routeNames';
import { NewRequestScreen } from './NewRequestScreen';

// An upload that a test leaves unanswered keeps its timeout running.
jest.useFakeTimers();

const CREATE_ROUTE = 'POST /support-requests';

async function renderFilledForm({ params, pickedImages = [] } = {}) {
  const uploadRequests = mockUploadRequests();
  const { fakeApi, navigationRef } = await renderWithProviders(<NewRequestScreen />, {
    params: { category: 'deposit', ...params },
    routes: { [CREATE_ROUTE]: buildSupportRequest() },
    services: { imagePicker: { pickImages: async () => pickedImages } },
  });
  await enterText('Subject', 'Deposit not showing');
  await enterText('Description', 'I sent 500 USDT.');

  /** Submits, waits for the thread to open, and returns every body that was sent. */
  async function submitForm() {
    await pressControl('Submit request');
    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(ROUTES.supportThread));
    return fakeApi.listRequests(CREATE_ROUTE).map((request) => request.body);
  }
  return { fakeApi, navigationRef, uploadRequests, submitForm };
}

async function submitWithServerError(fakeApi) {
  fakeApi.routes[CREATE_ROUTE] = createProblemResponse(500, 'internal_error');
  await pressControl('Submit request');
  await screen.findByText('Something went wrong on our side. Try again.');
  fakeApi.routes[CREATE_ROUTE] = buildSupportRequest();
}

test('an empty form shows an error at each field', async () => {
  await renderWithProviders(<NewRequestScreen />);
  await pressControl('Submit request');
  for (const message of ['Choose a category.', 'Enter a subject.', 'Describe what happened.']) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
});

test('sends the reference from the route params', async () => {
  const reference = { type: 'transfer', id: '77' };
  const { submitForm } = await renderFilledForm({ params: { reference } });
  expect(screen.getByText('Transfer 77')).toBeOnTheScreen();
  expect(await submitForm()).toMatchObject([{ category: 'deposit', reference }]);
});

test('a retry after a failed submit sends the same draft and clientRequestId', async () => {
  const { fakeApi, submitForm } = await renderFilledForm();
  await submitWithServerError(fakeApi);
  const [firstBody, secondBody] = await submitForm();
  expect(secondBody).toEqual(firstBody);
});

test('submits only after the screenshots are uploaded', async () => {
  const { uploadRequests, submitForm } = await renderFilledForm({
    pickedImages: [buildPickedImage()],
  });
  await pressControl('Add screenshots');
  await pressControl('Submit request');
  expect(screen.getByText(/Wait for your screenshots/)).toBeOnTheScreen();

  await act(async () => uploadRequests[0].respond(200, { id: 'upload-1' }));
  expect(await submitForm()).toMatchObject([{ attachments: ['upload-1'] }]);
});

test('refuses a fourth screenshot and uploads the first three', async () => {
  const { uploadRequests } = await renderFilledForm({
    pickedImages: Array(4).fill(buildPickedImage()),
  });
  await pressControl('Add screenshots');
  expect(screen.getByText('You can attach up to 3 screenshots.')).toBeOnTheScreen();
  expect(uploadRequests).toHaveLength(3);
});

test('a screenshot that is uploading stays in the draft when the form is reopened', async () => {
  const { navigationRef, uploadRequests, submitForm } = await renderFilledForm({
    pickedImages: [buildPickedImage()],
  });
  await pressControl('Add screenshots');
  await reopenScreen(navigationRef);
  await act(async () => uploadRequests[0].respond(200, { id: 'upload-1' }));
  expect(await submitForm()).toMatchObject([{ attachments: ['upload-1'] }]);
});

test('the form has no screenshots after a successful submit', async () => {
  const { navigationRef, uploadRequests, submitForm } = await renderFilledForm({
    pickedImages: [buildPickedImage()],
  });
  await pressControl('Add screenshots');
  await act(async () => uploadRequests[0].respond(200, { id: 'upload-1' }));
  await submitForm();
  await reopenScreen(navigationRef);
  expect(screen.getByText('0 of 3')).toBeOnTheScreen();
});

test('a retry from the reopened form sends the same clientRequestId', async () => {
  const { fakeApi, navigationRef, submitForm } = await renderFilledForm();
  await submitWithServerError(fakeApi);
  await reopenScreen(navigationRef);
  const [firstBody, secondBody] = await submitForm();
  expect(secondBody.clientRequestId).toBe(firstBody.clientRequestId);
});
