import { View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

const WIDTH = 390;
const HEIGHT = 250;
/** The landscape continues this far on each side. */
const WIDE_MARGIN = 70;
const STARS = [
  { cx: 48, cy: 52, r: 1.5 },
  { cx: 104, cy: 66, r: 1 },
  { cx: 322, cy: 54, r: 1.6 },
  { cx: 360, cy: 96, r: 1 },
  { cx: 278, cy: 74, r: 1 },
  { cx: 24, cy: 104, r: 1 },
];

/** A house at night with its porch lamp lit. Its colours are the same in both schemes. */
export function PorchIllustration({ isWide }: { isWide: boolean }) {
  const margin = isWide ? WIDE_MARGIN : 0;
  const width = WIDTH + 2 * margin;
  return (
    <View aria-hidden className="w-full" style={{ aspectRatio: width / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`${-margin} 0 ${width} ${HEIGHT}`}>
        <Defs>
          <RadialGradient id="lampGlow">
            <Stop offset={0} stopColor="#FDE68A" stopOpacity={0.95} />
            <Stop offset={0.3} stopColor="#FBBF24" stopOpacity={0.4} />
            <Stop offset={1} stopColor="#FBBF24" stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {STARS.map((star) => (
          <Circle key={star.cx} {...star} fill="#FFFFFF" opacity={0.7} />
        ))}
        <Path
          d="M-70 200Q-30 203 0 190Q90 150 200 185T390 170Q425 145 460 150V250H-70z"
          fill="#1E40AF"
        />
        <G id="trees" fill="#172F7C">
          <Rect x={42} y={128} width={40} height={76} rx={20} />
          <Rect x={60} y={190} width={4} height={36} />
          <Rect x={312} y={142} width={34} height={62} rx={17} />
          <Rect x={327} y={190} width={4} height={36} />
        </G>
        <G id="house">
          <Path d="M115 118 195 54l80 64v104H115z" fill="#14245C" />
          <Path
            d="M102 126 195 51l93 75"
            fill="none"
            stroke="#0C1740"
            strokeWidth={12}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Rect x={131} y={150} width={28} height={30} rx={6} fill="#2B4BB0" />
          <Rect x={231} y={150} width={28} height={30} rx={6} fill="#2B4BB0" />
          <Path d="M175 222v-56a20 20 0 0 1 40 0v56z" fill="#3B6CF0" />
          <Circle cx={207} cy={188} r={2.4} fill="#FDE68A" />
        </G>
        <Path d="M-70 220H460V250H-70z" fill="#0C1740" />
        <G id="lamp">
          <Path d="M175 220h40l26 30h-92z" fill="#FBBF24" opacity={0.3} />
          <Circle cx={195} cy={122} r={78} fill="url(#lampGlow)" />
          <Circle cx={195} cy={122} r={9} fill="#FEF3C7" />
          <Path d="M182 117a13 12 0 0 1 26 0z" fill="#0C1740" />
        </G>
      </Svg>
    </View>
  );
}
