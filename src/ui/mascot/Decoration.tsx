import type { ReactNode } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import type { DecorationName } from './poses';
import { getLineProps, getOutlineProps } from '../art/outline';
import { ILLUSTRATION_COLORS } from '../theme/colors';
import { useColors } from '../theme/theme';

const SPARKLES = [
  { transform: 'translate(24 160) scale(1.2)', fill: ILLUSTRATION_COLORS.yellow },
  { transform: 'translate(260 150)', fill: ILLUSTRATION_COLORS.yellow },
  { transform: 'translate(84 26) scale(0.9)', fill: ILLUSTRATION_COLORS.red },
];
const SLEEP_LETTER_TRANSFORMS = [
  'translate(208 128) scale(0.9)',
  'translate(226 94) scale(1.25)',
  'translate(246 52) scale(1.6)',
];

export function Decoration({ name }: { name: DecorationName }): ReactNode {
  const { text } = useColors();
  switch (name) {
    case 'sparkles':
      return SPARKLES.map((sparkle) => (
        <Path
          key={sparkle.transform}
          d="M0 -10Q1.5 -1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5 -10 0Q-1.5 -1.5 0 -10Z"
          {...sparkle}
          {...getOutlineProps(2)}
        />
      ));
    case 'note':
      return (
        <G transform="translate(236 66)">
          <Path d="M6 12V-10Q14 -8 16 -1" {...getLineProps(3, text)} />
          <Ellipse cx={1} cy={13} rx={6.5} ry={5} fill={text} />
        </G>
      );
    case 'sleep':
      return SLEEP_LETTER_TRANSFORMS.map((transform) => (
        <Path key={transform} d="M0 0H14L0 15H14" transform={transform} {...getLineProps(3.5, text)} />
      ));
  }
}
