import { createContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { createDateFormatters } from '../utils/dateFormatters';
import { createNumberFormatters } from '../utils/numberFormatters';

export const FormattersContext = createContext(null);

/** Numbers follow the device's region, as its keypad does; dates follow the app's language. */
export function FormattersProvider({ children }) {
  const { t, i18n } = useTranslation();
  const { locale } = useServices();
  const formatters = useMemo(() => {
    const separators = locale.getNumberSeparators();
    return {
      ...separators,
      ...createNumberFormatters(separators),
      ...createDateFormatters({ language: i18n.language, t }),
    };
  }, [locale, i18n.language, t]);
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
