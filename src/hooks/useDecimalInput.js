import { parseDecimalInput } from '@daric/trading-rules/parseDecimalInput';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';

/** Tells whether two texts differ by one inserted or deleted character. */
function isSingleKeystroke(previousText, text) {
  const [shorter, longer] =
    text.length < previousText.length ? [text, previousText] : [previousText, text];
  if (longer.length !== shorter.length + 1) {
    return false;
  }
  const index = longer
    .split('')
    .findIndex((character, characterIndex) => character !== shorter[characterIndex]);
  return longer.slice(index + 1) === shorter.slice(index);
}

/**
 * Connects a TextInput to a decimal string. `value` and the argument of `onChangeValue` are a plain
 * decimal, or '' while the text is empty or invalid. Invalid text stays in the field, with `error`.
 */
export function useDecimalInput({ value, onChangeValue }) {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatters();
  const [draft, setDraft] = useState(null);
  const localizeDecimal = (decimal) => decimal.replace('.', decimalSeparator);

  // The parent replaced the value, for example from a slider.
  if (draft && draft.value !== value) {
    setDraft(null);
  }
  const text = draft?.text ?? localizeDecimal(value);

  function handleChangeText(nextText) {
    const isPasted = !isSingleKeystroke(text, nextText);
    const result = parseDecimalInput(nextText, { decimalSeparator, isPasted });
    const needsCleanup = result.value !== '' && !/^\d*[.,]?\d*$/.test(nextText);
    setDraft({
      ...result,
      text: isPasted && needsCleanup ? localizeDecimal(result.value) : nextText,
    });
    onChangeValue(result.value);
  }

  const error =
    draft?.errorCode &&
    t(`decimalInput.${draft.errorCode}`, {
      asInteger: text.trim().replace(/[.,]/, ''),
      asFraction: `${text.trim().replace(/[.,]/, decimalSeparator)}0`,
      example: localizeDecimal('12.5'),
    });

  return {
    inputProps: {
      value: text,
      onChangeText: handleChangeText,
      inputMode: 'decimal',
      autoCorrect: false,
    },
    error,
  };
}
