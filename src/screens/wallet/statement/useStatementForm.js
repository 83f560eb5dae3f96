import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateInput } from './dateInput';
import {
  getPresetDays,
  parsePeriodInput,
  PERIOD_PRESETS,
  toStatementPeriod,
} from './statementPeriods';

function createPresetInput(preset, accountCreatedAt) {
  const days = getPresetDays(preset, { now: new Date(), accountCreatedAt });
  return { preset, texts: mapValues(days, formatDateInput) };
}

/**
 * Holds the `texts` of the fields `firstDay` and `lastDay`, and their `preset` or 'custom'.
 * `period` is the body of POST /statements, or undefined while a field is invalid.
 */
export function useStatementForm(accountCreatedAt) {
  const { i18n } = useTranslation();
  const [input, setInput] = useState(() => createPresetInput(PERIOD_PRESETS[0], accountCreatedAt));
  const results = parsePeriodInput(input.texts, { language: i18n.language, now: new Date() });
  const days = mapValues(results, 'date');
  return {
    ...input,
    results,
    period: days.firstDay && days.lastDay && toStatementPeriod(days),
    selectPreset: (preset) => setInput(createPresetInput(preset, accountCreatedAt)),
    setText: (field, text) =>
      setInput({ preset: 'custom', texts: { ...input.texts, [field]: text } }),
  };
}
