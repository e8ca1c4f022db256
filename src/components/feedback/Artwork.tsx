import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme, type Colors } from '../../theme';

export type ArtworkName = keyof typeof DRAWINGS;

interface ArtworkProps {
  name: ArtworkName;
}

/** Drawings on a 160 × 120 canvas. They inherit an outline and a `surface` fill. */
const DRAWINGS = {
  dinner: ({ accent, tint }) => (
    <>
      <Circle cx={80} cy={62} r={38} />
      <Circle cx={80} cy={62} r={26} fill={tint} />
      <Path d="M80 62V36a26 26 0 0 1 22.5 39z" fill={accent} />
      <Path d="M18 32v16a8 8 0 0 0 16 0V32M26 32v62" fill="none" />
      <Path d="M138 94V32c-9 5-11 20-10 34h10" />
    </>
  ),
  recipes: ({ accent, tint }) => (
    <>
      <Rect
        x={40}
        y={22}
        width={74}
        height={76}
        rx={8}
        fill={tint}
        transform="rotate(-9 77 60)"
      />
      <Rect x={48} y={26} width={74} height={76} rx={8} />
      <Path d="M60 46h28M60 62h48M60 74h48M60 86h30" />
      <Path d="M99 26v24l7-5 7 5V26z" fill={accent} />
    </>
  ),
  groceries: ({ accent, successFill, warningFill }) => (
    <>
      <Path d="M92 58l16-36c4-8 17-3 14 6l-12 30z" fill={warningFill} />
      <Path d="M74 58c-12-16-6-34 8-42 10 12 12 28 4 42z" fill={successFill} />
      <Circle cx={58} cy={52} r={15} fill={accent} />
      <Path d="M38 60l8 38a6 6 0 0 0 6 5h56a6 6 0 0 0 6-5l8-38z" />
      <Rect x={32} y={55} width={96} height={11} rx={5} />
      <Path d="M62 77l2 15M80 77v15M98 77l-2 15" />
    </>
  ),
  served: ({ accent }) => (
    <>
      <Circle cx={80} cy={41} r={6} />
      <Path d="M36 90a44 44 0 0 1 88 0z" fill={accent} />
      <Rect x={26} y={90} width={108} height={10} rx={5} />
      <Path
        d="M52 76a32 32 0 0 1 16-17M80 14v10M52 22l5 9M108 22l-5 9"
        fill="none"
      />
    </>
  ),
  camera: ({ accent, tint }) => (
    <>
      <Path d="M42 38h16l7-11h30l7 11h16a9 9 0 0 1 9 9v42a9 9 0 0 1-9 9H42a9 9 0 0 1-9-9V47a9 9 0 0 1 9-9z" />
      <Circle cx={80} cy={66} r={21} fill={tint} />
      <Circle cx={80} cy={66} r={10} fill={accent} />
      <Path d="M111 51h5" />
    </>
  ),
  problem: ({ accent }) => (
    <>
      <Path d="M44 70H32M116 70h12" />
      <Path d="M44 58h72v32a12 12 0 0 1-12 12H56a12 12 0 0 1-12-12z" />
      <G transform="rotate(-14 80 44)">
        <Circle cx={80} cy={26} r={5} />
        <Path d="M42 44c8-18 68-18 76 0z" fill={accent} />
      </G>
      <Path d="M80 69v13M80 91v.5" />
    </>
  ),
} satisfies Record<string, (colors: Colors) => ReactElement>;

export function Artwork({ name }: ArtworkProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={160} height={120} viewBox="0 0 160 120">
        <Circle cx={80} cy={60} r={58} fill={colors.tint} />
        <G
          fill={colors.surface}
          stroke={colors.text}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round">
          {DRAWINGS[name](colors)}
        </G>
      </Svg>
    </View>
  );
}
