import { createContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { createDateFormatters } from '../utils/dateFormatters';
import { createNumberFormatters } from '../utils/numberFormatters';
import { FORMAT_CONVENTIONS } from './formatConventions';

export const FormattersContext = createContext(null);

/** Separators follow the device's region, as its keypad does; the rest follows the app's language. */
export function FormattersProvider({ children }) {
  const { t, i18n } = useTranslation();
  const { locale } = useServices();
  const formatters = useMemo(() => {
    const separators = locale.getNumberSeparators();
    return {
      ...separators,
      ...createNumberFormatters(separators, FORMAT_CONVENTIONS[i18n.language]),
      ...createDateFormatters({ language: i18n.language, t }),
    };
  }, [locale, i18n.language, t]);
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
