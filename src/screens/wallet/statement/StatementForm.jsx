import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../api';
import {
  AppText,
  Callout,
  ErrorText,
  Icon,
  ListRow,
  OnlineButton,
  ScrollBody,
  TextField,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  getPresetDays,
  parseCustomDays,
  PERIOD_PRESETS,
  toStatementPeriod,
} from './statementPeriods';

const CUSTOM_FIELDS = ['firstDayText', 'lastDayText'];

function PeriodOption({ period, days, isSelected, onSelect }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      label={t(`wallet.statement.periods.${period}`)}
      description={days && `${formatDate(days.firstDay)} – ${formatDate(days.lastDay)}`}
      accessory={
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'accentText' : 'textMuted'}
        />
      }
      hasChevron={false}
      onPress={() => onSelect(period)}
    />
  );
}

function CustomDayFields({ texts, errors, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      {CUSTOM_FIELDS.map((field) => (
        <TextField
          key={field}
          label={t(`wallet.statement.fields.${field}`)}
          placeholder={t('wallet.statement.datePlaceholder')}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          maxLength={20}
          value={texts[field]}
          error={errors?.[field] && t(`wallet.statement.errors.${errors[field]}`)}
          style={styles.field}
          onChangeText={(text) => onChange({ ...texts, [field]: text })}
        />
      ))}
    </View>
  );
}

/** Picks a period, and calls `onSubmit` with the body of POST /statements. */
export function StatementForm({ account, isBusy, error, onSubmit }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(PERIOD_PRESETS[0]);
  const [customTexts, setCustomTexts] = useState({ firstDayText: '', lastDayText: '' });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const getDays = (preset) =>
    getPresetDays(preset, { now: new Date(), accountCreatedAt: account.createdAt });
  const isCustom = period === 'custom';
  const days = isCustom ? parseCustomDays(customTexts) : getDays(period);

  function handleSubmit() {
    setHasSubmitted(true);
    if (!days.errors) {
      onSubmit(toStatementPeriod(days));
    }
  }

  return (
    <ScrollBody
      footer={
        <>
          {error && <ErrorText message={getErrorMessage(t, error)} align="center" />}
          <OnlineButton label={t('wallet.statement.send')} isBusy={isBusy} onPress={handleSubmit} />
        </>
      }
    >
      <AppText color="textMuted">{t('wallet.statement.description')}</AppText>
      <View role="radiogroup" aria-label={t('wallet.statement.period')}>
        {PERIOD_PRESETS.map((preset) => (
          <PeriodOption
            key={preset}
            period={preset}
            days={getDays(preset)}
            isSelected={preset === period}
            onSelect={setPeriod}
          />
        ))}
        <PeriodOption period="custom" isSelected={isCustom} onSelect={setPeriod} />
      </View>
      {isCustom && (
        <CustomDayFields
          texts={customTexts}
          errors={hasSubmitted ? days.errors : undefined}
          onChange={setCustomTexts}
        />
      )}
      <Callout icon={Mail} message={t('wallet.statement.recipient', { email: account.email })} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: 12 },
  field: { flex: 1 },
});
