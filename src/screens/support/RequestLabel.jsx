import { useTranslation } from 'react-i18next';
import { AppText } from '../../components';

/** Shows the category and number of a request. */
export function RequestLabel({ request: { id, category }, style }) {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="textMuted" style={style}>
      {t('support.requestLabel', { id, category: t(`support.categories.${category}`) })}
    </AppText>
  );
}
