import isEqual from 'lodash/isEqual';
import { v4 as createUuid } from 'uuid';
import { requestSubmitted, selectLastSubmission } from '../../../store/supportSlice';

/** Creates a thunk that returns the same id for unchanged `fields`, so that a retry opens no second request. */
export const assignClientRequestId = (fields) => (dispatch, getState) => {
  if (!isEqual(selectLastSubmission(getState())?.fields, fields)) {
    dispatch(requestSubmitted({ fields, clientRequestId: createUuid() }));
  }
  return selectLastSubmission(getState()).clientRequestId;
};
