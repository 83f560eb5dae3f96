import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field, TextField, useFieldStyles } from '../../../components';
import { FORMAT_CONVENTIONS } from '../../../i18n/formatConventions';

// Three named inputs, because "03/04" means a different date in different countries.
const PARTS = {
  day: { length: 2, autoComplete: 'bday-day' },
  month: { length: 2, autoComplete: 'bday-month' },
  year: { length: 4, autoComplete: 'bday-year' },
};

/** @param {{ day: string, month: string, year: string }} props.value */
export function DateOfBirthField({ value, hint, error, onChange }) {
  const { t, i18n } = useTranslation();
  const { dateFieldOrder } = FORMAT_CONVENTIONS[i18n.language];
  const fieldStyles = useFieldStyles();
  const inputsRef = useRef([]);

  function changePart(index, text) {
    const name = dateFieldOrder[index];
    const { length } = PARTS[name];
    const digits = text.normalize('NFKC').replace(/\D/g, '').slice(0, length);
    onChange({ ...value, [name]: digits });
    if (digits.length === length) {
      inputsRef.current[index + 1]?.focus();
    }
  }

  return (
    <Field label={t('profile.verification.form.dateOfBirth')} hint={hint} error={error}>
      <View style={styles.parts}>
        {dateFieldOrder.map((name, index) => (
          <TextField
            key={name}
            ref={(input) => {
              inputsRef.current[index] = input;
            }}
            placeholder={t(`profile.verification.form.dateParts.${name}`)}
            value={value[name]}
            onChangeText={(text) => changePart(index, text)}
            inputMode="numeric"
            autoComplete={PARTS[name].autoComplete}
            style={styles.part}
            frameStyle={Boolean(error) && fieldStyles.invalid}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ parts: { flexDirection: 'row', gap: 8 }, part: { flex: 1 } });
