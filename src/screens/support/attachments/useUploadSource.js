import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../../services/ServicesContext';
import { selectToken } from '../../../store/sessionSlice';

/** Returns the `source` of an <Image> that shows one of the trader's uploads. */
export function useUploadSource(uploadId) {
  const { config, transport } = useServices();
  const token = useSelector(selectToken);
  return useMemo(
    () => transport.getImageSource(`${config.apiUrl}/uploads/${uploadId}`, token),
    [config, transport, uploadId, token],
  );
}
