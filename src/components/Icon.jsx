import { useTheme } from '../theme';

/** Draws a decorative Lucide icon in a color token. */
export function Icon({ icon: LucideIcon, size = 20, color = 'text', fill, strokeWidth = 1.9 }) {
  const { colors } = useTheme();
  return (
    <LucideIcon
      size={size}
      color={colors[color]}
      fill={fill ? colors[fill] : 'none'}
      strokeWidth={strokeWidth}
      style={ICON_STYLE}
      aria-hidden
    />
  );
}

const ICON_STYLE = { flexShrink: 0 };
