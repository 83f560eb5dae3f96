import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectCurrentNotification, sheetClosed, sheetOpened } from '../store/notificationsSlice';
import { BANNER_MARGIN, NotificationBanner } from './NotificationBanner';

/**
 * Shows the current notification over the title of a sheet, whose Modal covers NotificationHost.
 * @param {number} props.sheetTop The sheet's upper edge, relative to the parent View.
 * @param {() => void} [props.onCloseSheet] Omitted while the sheet must stay open.
 */
export function SheetNotification({ sheetTop, onCloseSheet }) {
  const dispatch = useDispatch();
  const notification = useSelector(selectCurrentNotification);

  useEffect(() => {
    dispatch(sheetOpened());
    return () => dispatch(sheetClosed());
  }, [dispatch]);

  return notification ? (
    <NotificationBanner
      key={notification.key}
      notification={notification}
      top={sheetTop + BANNER_MARGIN}
      isDisabled={!onCloseSheet}
      onBeforeNavigate={onCloseSheet}
    />
  ) : null;
}
