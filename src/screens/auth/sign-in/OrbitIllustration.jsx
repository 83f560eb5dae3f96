import { useId, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { Logo } from '../../../components';
import { CoinIcon } from '../../../components/CoinIcon';
import { createStylesHook, RADII, useTheme } from '../../../theme';

// Lengths are in units of the drawing, which is scaled to the available height.
const DRAWING_SIZE = 280;
const CENTER = DRAWING_SIZE / 2;
const LOGO_SIZE = 104;
const INNER_RADIUS = 88;
const OUTER_RADIUS = 134;
const COINS = [
  { asset: 'BTC', size: 42, radius: OUTER_RADIUS, degrees: 219 },
  { asset: 'ETH', size: 38, radius: OUTER_RADIUS, degrees: 341 },
  { asset: 'XRP', size: 30, radius: OUTER_RADIUS, degrees: 152 },
  { asset: 'USDT', size: 30, radius: INNER_RADIUS, degrees: 49 },
  { asset: 'DOGE', size: 24, radius: INNER_RADIUS, degrees: 297 },
];

function Orbits({ size }) {
  const { colors } = useTheme();
  const gradientId = `${useId()}glow`;
  const orbitProps = { cx: CENTER, cy: CENTER, stroke: colors.accent };
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${DRAWING_SIZE} ${DRAWING_SIZE}`}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset="0.3" stopColor={colors.accent} stopOpacity="0.2" />
          <Stop offset="1" stopColor={colors.accent} stopOpacity="0" />
        </RadialGradient>
      </Defs>
      <Circle {...orbitProps} r={OUTER_RADIUS} strokeOpacity="0.3" fill={`url(#${gradientId})`} />
      <Circle {...orbitProps} r={INNER_RADIUS} strokeOpacity="0.55" fill="none" />
    </Svg>
  );
}

function OrbitingCoin({ coin: { asset, size, radius, degrees }, scale }) {
  const styles = useStyles();
  const radians = (degrees * Math.PI) / 180;
  const transform = [
    { translateX: Math.cos(radians) * radius * scale },
    { translateY: Math.sin(radians) * radius * scale },
  ];
  return (
    <View style={[styles.layer, styles.coin, { transform }]}>
      <CoinIcon asset={asset} size={Math.round(size * scale)} />
    </View>
  );
}

/** Coins in orbit around the logo. It takes the height that the rest of the screen leaves. */
export function OrbitIllustration() {
  const styles = useStyles();
  const [scale, setScale] = useState(0);
  const handleLayout = ({ nativeEvent: { layout } }) =>
    setScale(Math.min(1, layout.height / DRAWING_SIZE));
  return (
    <View aria-hidden style={styles.frame} onLayout={handleLayout}>
      {scale > 0 && (
        <>
          <View style={styles.layer}>
            <Orbits size={DRAWING_SIZE * scale} />
          </View>
          <View style={styles.layer}>
            <Logo size={LOGO_SIZE * scale} />
          </View>
          {COINS.map((coin) => (
            <OrbitingCoin key={coin.asset} coin={coin} scale={scale} />
          ))}
        </>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flexGrow: 1, minHeight: 120, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
  coin: { padding: 4, borderRadius: RADII.round, backgroundColor: colors.background },
}));
