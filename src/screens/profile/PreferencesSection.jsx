import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionSheet } from '../../components';
import { usePreference } from '../../hooks/usePreference';
import { LANGUAGES } from '../../i18n/languages';
import { Section } from './Section';

const ICONS_BY_APPEARANCE = { system: SunMoon, light: Sun, dark: Moon };

function PickerRow({ icon, label, valueLabel, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon={icon} label={label} value={valueLabel} onPress={() => setIsOpen(true)} />
      <OptionSheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}

export function PreferencesSection() {
  const { t, i18n } = useTranslation();
  const [language, setLanguage] = usePreference('language');
  const [appearance, setAppearance] = usePreference('appearance');

  const languageOptions = [
    { value: null, label: t('profile.language.system') },
    ...Object.entries(LANGUAGES).map(([tag, { name }]) => ({ value: tag, label: name })),
  ];
  const appearanceOptions = Object.entries(ICONS_BY_APPEARANCE).map(([value, icon]) => ({
    value,
    icon,
    label: t(`profile.appearance.options.${value}`),
  }));

  return (
    <Section title={t('profile.sections.preferences')}>
      <PickerRow
        icon={Languages}
        label={t('profile.language.title')}
        valueLabel={LANGUAGES[i18n.language].name}
        options={languageOptions}
        value={language}
        onChange={setLanguage}
      />
      <PickerRow
        icon={SunMoon}
        label={t('profile.appearance.title')}
        valueLabel={t(`profile.appearance.options.${appearance}`)}
        options={appearanceOptions}
        value={appearance}
        onChange={setAppearance}
      />
    </Section>
  );
}
