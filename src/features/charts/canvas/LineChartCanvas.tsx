import { Canvas } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { useFormatter, useRegion } from '../../../services/useFormatter';
import { LinePlot, type LinePlotProps } from './LinePlot';
import { useCanvasStyle } from './useCanvasStyle';

type LineChartCanvasProps = Pick<LinePlotProps, 'model' | 'layout' | 'viewStore'>;

/** Skia records its scene twice when a Canvas renders, and once when only a child of it does. */
export const LineChartCanvas = memo((props: LineChartCanvasProps): ReactNode => {
  const canvasStyle = useCanvasStyle();
  const formatter = useFormatter();
  const { firstWeekday } = useRegion();
  const { width, height } = props.layout;
  return (
    <Canvas style={{ width, height }}>
      <LinePlot {...props} {...canvasStyle} formatter={formatter} firstWeekday={firstWeekday} />
    </Canvas>
  );
});
