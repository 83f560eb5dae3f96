import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api';
import {
  AppText,
  Callout,
  ErrorText,
  OnlineButton,
  OptionSheet,
  ScrollBody,
  SelectField,
  TextField,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { PERIOD_PRESETS } from './statementPeriods';
import { useStatementForm } from './useStatementForm';

const MAX_DATE_LENGTH = 40;

function PresetField({ value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const getLabel = (preset) => t(`wallet.statement.periods.${preset}`);
  return (
    <>
      <SelectField
        label={t('wallet.statement.period')}
        value={getLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('wallet.statement.period')}
        options={PERIOD_PRESETS.map((preset) => ({ value: preset, label: getLabel(preset) }))}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** Shows the date that the text was read as, or the reason why it could not be read. */
function DateField({ form, field, isErrorVisible }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { date, error, candidates = [] } = form.results[field];
  const [first, second] = candidates.map((candidate) => formatDate(candidate));
  return (
    <TextField
      label={t(`wallet.statement.fields.${field}`)}
      labelAccessory={
        date && (
          <AppText variant="footnote" color="textMuted">
            {formatDate(date)}
          </AppText>
        )
      }
      icon={CalendarDays}
      placeholder={t('wallet.statement.datePlaceholder')}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      maxLength={MAX_DATE_LENGTH}
      value={form.texts[field]}
      error={
        error && isErrorVisible
          ? t(`wallet.statement.errors.${error}`, { first, second })
          : undefined
      }
      onChangeText={(text) => form.setText(field, text)}
    />
  );
}

/** Picks a period, and calls `onSubmit` with the body of POST /statements. */
export function StatementForm({ account, isBusy, error, onSubmit }) {
  const { t } = useTranslation();
  const form = useStatementForm(account.createdAt);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function handleSubmit() {
    setHasSubmitted(true);
    if (form.period) {
      onSubmit(form.period);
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
      <PresetField value={form.preset} onChange={form.selectPreset} />
      <DateField form={form} field="firstDay" isErrorVisible={hasSubmitted} />
      <DateField form={form} field="lastDay" isErrorVisible={hasSubmitted} />
      <Callout icon={Mail} message={t('wallet.statement.recipient', { email: account.email })} />
    </ScrollBody>
  );
}
