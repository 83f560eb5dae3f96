import { AppText } from './AppText';
import { Touchable } from './Touchable';

const HIT_SLOP = { top: 14, bottom: 14, left: 10, right: 10 };

/** A link-style action. Its hit slop makes the touch target 44 points high. */
export function TextButton({
  label,
  variant = 'footnote',
  color = 'accentText',
  isDisabled,
  ...touchableProps
}) {
  return (
    <Touchable hitSlop={HIT_SLOP} disabled={isDisabled} {...touchableProps}>
      <AppText variant={variant} weight="semibold" color={isDisabled ? 'textMuted' : color}>
        {label}
      </AppText>
    </Touchable>
  );
}
