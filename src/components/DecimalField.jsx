import { useDecimalInput } from '../hooks/useDecimalInput';
import { AppText } from './AppText';
import { TextField } from './TextField';

/** A TextField for an amount. `value` and `onChangeValue` are those of `useDecimalInput`. */
export function DecimalField({ value, onChangeValue, unit, accessory, error, ...fieldProps }) {
  const { inputProps, error: inputError } = useDecimalInput({ value, onChangeValue });
  return (
    <TextField
      weight="semibold"
      error={inputError ?? error}
      accessory={
        <>
          {Boolean(unit) && <AppText color="textMuted">{unit}</AppText>}
          {accessory}
        </>
      }
      {...inputProps}
      {...fieldProps}
    />
  );
}
