import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { BANDS, PALETTES } from '../../constants/theme.js';

export const INK = {
  sky: PALETTES.dark.header,
  ground: PALETTES.dark.card,
  shadow: PALETTES.dark.page,
  white: PALETTES.dark.text,
  orange: PALETTES.dark.accent,
  light: BANDS.strong.color,
  pink: BANDS.good.color,
  violet: BANDS.quiet.color,
};

function Pumpkin({ x, y, scale = 1 }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M-2-10q0-6 5-7l1 3q-2 1-2 4z" fill={INK.violet} />
      <Ellipse rx={14} ry={11} fill={INK.orange} />
      <Path d="M-8-1l3-5l3 5zM2-1l3-5l3 5zM-7 3h14q-7 8-14 0z" fill={INK.shadow} />
    </G>
  );
}

function Halo({ y }) {
  return [62, 44].map((r) => (
    <Circle key={r} cx={100} cy={y} r={r} fill={INK.orange} opacity={0.14} />
  ));
}

export const SCENES = {
  porch: (
    <>
      <Path d="M52 152V96l48-38l48 38v56z" fill={INK.shadow} />
      <Halo y={112} />
      <Path
        d="M40 102l60-48l60 48"
        fill="none"
        stroke={INK.violet}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M86 152l-30 48h88l-30-48z" fill={INK.light} opacity={0.28} />
      <Path d="M86 152v-32a14 14 0 0 1 28 0v32z" fill={INK.light} />
      <Circle cx={100} cy={90} r={6} fill={INK.white} />
      <Rect x={61} y={110} width={15} height={17} rx={3} fill={INK.orange} />
      <Rect x={124} y={110} width={15} height={17} rx={3} fill={INK.orange} />
      <Pumpkin x={62} y={152} />
      <Pumpkin x={136} y={154} scale={0.75} />
    </>
  ),
  map: (
    <>
      <Halo y={84} />
      <Path d="M42 118l38-10v52l-46 10z" fill={INK.pink} />
      <Path d="M80 108l40 10v52l-40-10z" fill={INK.light} />
      <Path d="M120 118l38-10l8 52l-46 10z" fill={INK.violet} />
      <Path d="M100 136q-26-32-26-54a26 26 0 0 1 52 0q0 22-26 54z" fill={INK.orange} />
      <Circle cx={100} cy={82} r={10} fill={INK.shadow} />
    </>
  ),
  ghost: (
    <>
      <Halo y={100} />
      <Path d="M66 148V92a34 34 0 0 1 68 0v56l-11-9l-12 9l-11-9l-11 9l-12-9z" fill={INK.white} />
      <Ellipse cx={88} cy={92} rx={4.5} ry={6.5} fill={INK.shadow} />
      <Ellipse cx={112} cy={92} rx={4.5} ry={6.5} fill={INK.shadow} />
      <Ellipse cx={100} cy={110} rx={5} ry={6} fill={INK.shadow} />
      <Circle cx={79} cy={105} r={5} fill={INK.pink} opacity={0.5} />
      <Circle cx={121} cy={105} r={5} fill={INK.pink} opacity={0.5} />
    </>
  ),
  party: (
    <>
      <Halo y={128} />
      <Path d="M0 58q100 44 200 0" fill="none" stroke={INK.white} strokeWidth={1.5} />
      <Path d="M26 68l6 24l16-18zM122 79l14 20l8-23z" fill={INK.pink} />
      <Path d="M56 76l9 23l13-20zM152 74l16 18l6-24z" fill={INK.light} />
      <Path d="M89 80l11 20l11-20z" fill={INK.orange} />
      <Pumpkin x={100} y={140} scale={2} />
      <Pumpkin x={54} y={152} />
      <Pumpkin x={146} y={152} />
    </>
  ),
  shop: (
    <>
      <Rect x={54} y={90} width={92} height={62} fill={INK.shadow} />
      <Halo y={116} />
      <Path
        d="M58 70h84l12 26a13 11 0 0 1-27 0a13 11 0 0 1-27 0a13 11 0 0 1-27 0a13 11 0 0 1-27 0z"
        fill={INK.white}
      />
      <Path
        d="M58 70h21l-6 26a13 11 0 0 1-27 0zM100 70h21l6 26a13 11 0 0 1-27 0z"
        fill={INK.pink}
      />
      <Rect x={64} y={116} width={38} height={24} rx={3} fill={INK.light} />
      <Rect x={112} y={116} width={24} height={36} rx={3} fill={INK.orange} />
      <Pumpkin x={58} y={154} scale={0.8} />
    </>
  ),
};
