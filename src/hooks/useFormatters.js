import { useContext } from 'react';
import { FormattersContext } from '../i18n/FormattersProvider';

/** Returns the functions of `createNumberFormatters` and `createDateFormatters`, and the separators. */
export const useFormatters = () => useContext(FormattersContext);
