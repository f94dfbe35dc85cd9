import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme/theme';

const { primary, primaryDark, surface } = colors;

const DRAWINGS = {
  parcel: (
    <>
      <Path d="M60 30 90 44v34L60 92 30 78V44z" />
      <Path d="m41 39 30 14v12l9-4V49L50 35z" fill={primary} />
      <Path d="m30 44 30 14 30-14M60 58v34" fill="none" />
    </>
  ),
  road: (
    <>
      <Path d="M36 88h38a10 10 0 0 0 0-20H48a8 8 0 0 1 0-16h18" fill="none" strokeDasharray="1 7" />
      <Circle cx={32} cy={88} r={6} />
      <Path d="M80 56S67 45 67 36a13 13 0 0 1 26 0c0 9-13 20-13 20z" fill={primary} />
      <Circle cx={80} cy={36} r={4.5} />
    </>
  ),
  van: (
    <>
      <Path d="M22 46a6 6 0 0 1 6-6h48l14 18 8 4v16H22z" />
      <Path d="M66 47h7l8 11H66z" fill={primary} />
      <Circle cx={40} cy={79} r={7} fill={primary} />
      <Circle cx={80} cy={79} r={7} fill={primary} />
    </>
  ),
  money: (
    <>
      <Rect x={32} y={36} width={64} height={38} rx={7} fill={primary} />
      <Rect x={24} y={46} width={64} height={38} rx={7} />
      <Circle cx={56} cy={65} r={9} fill={primary} />
    </>
  ),
  chat: (
    <>
      <Path
        d="M56 54h32a7 7 0 0 1 7 7v30l-11-8H56a7 7 0 0 1-7-7V61a7 7 0 0 1 7-7z"
        fill={primary}
      />
      <Path d="M33 32h36a7 7 0 0 1 7 7v19a7 7 0 0 1-7 7H38l-12 9V39a7 7 0 0 1 7-7zM39 44h24M39 53h14" />
    </>
  ),
  done: (
    <>
      <Circle cx={60} cy={60} r={28} />
      <Path d="m47 61 9 9 18-19" fill="none" strokeWidth={5} />
    </>
  ),
  offline: (
    <Path d="M40 80a15 15 0 0 1-1-30 22 22 0 0 1 42 2 14 14 0 0 1 0 28zM53 56l14 14m0-14L53 70" />
  ),
};
export type DrawingName = keyof typeof DRAWINGS;

export function Drawing({ name, size = 120 }: { name: DrawingName; size?: number | '100%' }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <Circle cx={60} cy={60} r={58} fill={colors.primarySoft} />
      <G
        fill={surface}
        stroke={primaryDark}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {DRAWINGS[name]}
      </G>
    </Svg>
  );
}
