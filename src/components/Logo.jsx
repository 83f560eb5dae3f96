import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const GLYPH_COLOR = '#14161A';

/** Draws assets/logo.svg, which is the same in both themes. */
export function Logo({ size }) {
  const gradientId = `${useId()}gold`;
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor="#F0D8A0" />
          <Stop offset="0.55" stopColor="#D1AA67" />
          <Stop offset="1" stopColor="#A67C34" />
        </LinearGradient>
      </Defs>
      <Circle cx="48" cy="48" r="48" fill={`url(#${gradientId})`} />
      <Circle
        cx="48"
        cy="48"
        r="41"
        fill="none"
        stroke={GLYPH_COLOR}
        strokeOpacity="0.18"
        strokeWidth="1.5"
      />
      <Rect x="33.5" y="19" width="3" height="58" rx="1.5" fill={GLYPH_COLOR} />
      <Rect x="29" y="29" width="12" height="38" rx="3" fill={GLYPH_COLOR} />
      <Path d="M46 29h4a19 19 0 0 1 0 38h-4v-10h4a9 9 0 0 0 0-18h-4z" fill={GLYPH_COLOR} />
    </Svg>
  );
}
