import type {BarChartRenderBarProps} from 'react-native-chart-kit/v2';
import {Rect, Text as SvgText} from 'react-native-svg';

const LABEL_GAP = 8;

/** One tender's segment of a stacked bar. The top segment also draws `totalLabel`, above itself. */
export function TakingsBar({bar, fill, radius, theme, totalLabel}: BarChartRenderBarProps & {totalLabel?: string}) {
  return (
    <>
      <Rect x={bar.x} y={bar.y} width={bar.width} height={bar.height} rx={radius} fill={fill} />
      {totalLabel ? (
        <SvgText
          x={bar.x + bar.width / 2}
          y={bar.y - LABEL_GAP}
          textAnchor="middle"
          fill={theme.mutedText}
          fontFamily={theme.typography.fontFamily}
          fontSize={theme.typography.axisLabelSize}>
          {totalLabel}
        </SvgText>
      ) : null}
    </>
  );
}
