import type { PathLayer } from '@crochet/geometry';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

interface PathLayersProps {
  layers: readonly PathLayer[];
  offsetY: number;
  testID: string;
}

export function PathLayers({ layers, offsetY, testID }: PathLayersProps): ReactElement {
  return (
    <G transform={[1, 0, 0, 1, 0, offsetY]} testID={testID}>
      {layers.map(({ id, path, color, strokeWidth, opacity }) => (
        <Path key={id} d={path} stroke={color} strokeWidth={strokeWidth} strokeOpacity={opacity} />
      ))}
    </G>
  );
}
