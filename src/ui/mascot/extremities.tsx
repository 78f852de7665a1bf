import type { ReactNode } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { getLineProps, getOutlineProps } from '../art/outline';
import { ILLUSTRATION_COLORS } from '../theme/colors';

const { black, white, cream, brown } = ILLUSTRATION_COLORS;

const OPEN_FINGERS = 'M-6 -20L-12 -36M1 -22L1 -41M7 -20L14 -35M-7 -12L-21 -17';
const CLOSED_FINGERS = 'M9 -19L9 -25M1 -20L1 -28M-7 -19L-7 -26M-9 -11L-14 -17';

export function Shoe(): ReactNode {
  return (
    <>
      <Path
        d="M-11 2C-16 9 -15 20 -9 21L30 21C42 21 44 4 33 -2C24 -7 14 -2 9 3Z"
        fill={brown}
        {...getOutlineProps(3.5)}
      />
      <Path d="M-10 21H32" {...getLineProps(5)} />
      <Path d="M24 2Q31 2 33 8" {...getLineProps(3, cream)} />
      <Ellipse cx={-1} cy={1} rx={11} ry={4.5} fill={cream} {...getOutlineProps(3)} />
    </>
  );
}

export function Glove({ isOpen }: { isOpen: boolean }): ReactNode {
  const fingers = isOpen ? OPEN_FINGERS : CLOSED_FINGERS;
  return (
    <>
      <Circle cy={-15} r={15.5} fill={black} />
      <Path d={fingers} {...getLineProps(15.5)} />
      <Path d={fingers} {...getLineProps(9, white)} />
      <Circle cy={-15} r={12.2} fill={white} />
      <Path d="M-4 -10L-5.5 -17M1 -10.5V-18.5M6 -10L7.5 -17" {...getLineProps(1.8)} />
      <Rect x={-12} y={-4.5} width={24} height={9.5} rx={4.7} fill={white} {...getOutlineProps(3.2)} />
    </>
  );
}
