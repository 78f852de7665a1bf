import type { ReactNode } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import type { EyeStyle, MouthStyle } from './poses';
import { getLineProps, getOutlineProps } from '../art/outline';
import { ILLUSTRATION_COLORS } from '../theme/colors';

const { black, white, tongue } = ILLUSTRATION_COLORS;

export function Eyes({ eyes }: { eyes: EyeStyle }): ReactNode {
  switch (eyes.kind) {
    case 'happy':
      return <Path d="M-27 -7Q-16 -30 -6 -7M6 -7Q16 -30 27 -7" {...getLineProps(4.5)} />;
    case 'closed':
      return (
        <Path d="M-28 -11Q-17 2 -6 -11M6 -11Q17 2 28 -11M-24 -6L-27 -1M24 -6L27 -1" {...getLineProps(3.5)} />
      );
    case 'open':
      return [-13, 13].map((x) => (
        <G key={x} transform={`translate(${x} 0)`}>
          <Ellipse cy={-15} rx={12.5} ry={20} fill={white} {...getOutlineProps(3)} />
          <G transform={`translate(${eyes.gaze.x} ${eyes.gaze.y})`}>
            <Ellipse cy={-11} rx={7} ry={12.5} fill={black} />
            <Path d="M0.5 -13L7.4 -19.5L7.6 -11.5Z" fill={white} />
          </G>
        </G>
      ));
  }
}

export function Nose(): ReactNode {
  return (
    <>
      <Ellipse cy={8} rx={8.5} ry={6} fill={black} />
      <Ellipse cx={-2.5} cy={6} rx={2.8} ry={1.5} fill={white} />
    </>
  );
}

export function Mouth({ mouth }: { mouth: MouthStyle }): ReactNode {
  switch (mouth) {
    case 'grin':
      return (
        <>
          <Path d="M-28 14Q0 25 28 14Q23 43 0 43Q-23 43 -28 14Z" fill={black} {...getOutlineProps(3)} />
          <Path d="M-13 38Q-8 28 0 33Q8 28 13 38Q0 45 -13 38Z" fill={tongue} />
          <Path d="M-33 17Q-31 11 -24 10M33 17Q31 11 24 10" {...getLineProps(2.8)} />
        </>
      );
    case 'smile':
      return <Path d="M-24 18Q0 42 24 18M-29 20Q-27 15 -21 14M29 20Q27 15 21 14" {...getLineProps(3.3)} />;
    case 'whistle':
      return (
        <>
          <Ellipse cx={6} cy={29} rx={6} ry={7} fill={black} />
          <Path d="M-8 20Q-3 28 -8 37" {...getLineProps(2.8)} />
        </>
      );
    case 'wavy':
      return <Path d="M-16 32Q-8 23 0 29Q8 35 17 26" {...getLineProps(3.6)} />;
    case 'snore':
      return <Ellipse cy={29} rx={7} ry={8.5} fill={black} />;
  }
}
