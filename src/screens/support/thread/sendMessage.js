import { api } from '../../../api';
import { localMessageChanged, selectLocalMessages } from '../../../store/supportSlice';

/** Creates a thunk that shows `message` as sending, then as sent or failed. A retry sends the same message. */
export const sendMessage = (message) => async (dispatch, getState) => {
  const { requestId, clientMessageId, text, attachments } = message;
  dispatch(localMessageChanged({ ...message, error: undefined }));
  const { data: storedMessage, error } = await dispatch(
    api.endpoints.sendSupportMessage.initiate(
      { id: requestId, body: { clientMessageId, text, attachments } },
      { track: false },
    ),
  );
  // A sign-out during the request has removed the message.
  if (clientMessageId in selectLocalMessages(getState())) {
    dispatch(localMessageChanged(storedMessage ?? { ...message, error }));
  }
};
