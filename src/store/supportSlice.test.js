import { requestDraftChanged, requestFormOpened, supportSlice } from './supportSlice';

const TRANSFER_PARAMS = { category: 'deposit', reference: { type: 'transfer', id: '77' } };

const getDraftAfter = (...actions) => actions.reduce(supportSlice.reducer, undefined).requestDraft;

test('a draft without text drops the params of an earlier visit', () => {
  const draft = getDraftAfter(requestFormOpened(TRANSFER_PARAMS), requestFormOpened());
  expect(draft).toMatchObject({ category: null, reference: null });
});

test('a draft with text keeps the params of an earlier visit', () => {
  const draft = getDraftAfter(
    requestFormOpened(TRANSFER_PARAMS),
    requestDraftChanged({ subject: 'Missing' }),
    requestFormOpened(),
  );
  expect(draft).toMatchObject({ ...TRANSFER_PARAMS, subject: 'Missing' });
});

test('new params replace the category and reference, and keep the text', () => {
  const draft = getDraftAfter(
    requestFormOpened(TRANSFER_PARAMS),
    requestDraftChanged({ subject: 'Missing' }),
    requestFormOpened({ category: 'account' }),
  );
  expect(draft).toMatchObject({ category: 'account', reference: null, subject: 'Missing' });
});
