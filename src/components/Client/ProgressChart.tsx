import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { G, Rect, Text as SvgText } from 'react-native-svg';

import { TASK_LOOKS } from '../../constants/taskLooks';
import { color, font } from '../../constants/theme';
import { useTextScale } from '../../contexts/textScale';
import { useMeasuredSize } from '../../hooks/useLayout';
import { t } from '../../locales';
import type { ProgressPoint, ProgressSeries } from '../../reports/progress';
import { formatShortDay } from '../../utils/dates';
import { Card } from '../UI/Card';
import { Icon } from '../UI/Icon';
import { Row } from '../UI/Layout';
import { Text } from '../UI/Text';

const HEIGHT = 176;
const DOT = 20;
/** Past this the labels would leave a phone no room for the points. */
const LARGEST_SCALE = 1.5;

const THEME = {
  background: color.page,
  plotBackground: color.page,
  grid: color.border,
  axis: color.border,
  text: color.secondary,
  mutedText: color.secondary,
};

const levelMark = ({ levels }: ProgressPoint): string => levels.join('·') || t('progress.spacedMark');

/** A point carries its level, so that the dip after a step up explains itself. */
function LevelDot({ x, y, fill, mark }: { x: number; y: number; fill: string; mark: string }): ReactNode {
  const width = DOT + 5 * (mark.length - 1);
  return (
    <G testID="chart-point">
      <Rect x={x - width / 2} y={y - DOT / 2} width={width} height={DOT} rx={DOT / 2} fill={fill} />
      <SvgText
        x={x}
        y={y + 4.5}
        fill={color.onPrimary}
        fontFamily={font.semibold}
        fontSize={12}
        textAnchor="middle"
      >
        {mark}
      </SvgText>
    </G>
  );
}

/** One task's accuracy by session. Each task has a chart of its own, so eight of them never tangle. */
export function ProgressChart({ taskType, points }: ProgressSeries): ReactNode {
  const [size, onLayout] = useMeasuredSize();
  const scale = Math.min(useTextScale(), LARGEST_SCALE);
  const name = t(`tasks.${taskType}.name`);
  // Sessions are spaced evenly, and named by their place because two can share a day.
  const data = points.map((point, place) => ({
    place: String(place),
    day: formatShortDay(point.startedAt),
    percent: point.percent,
    level: levelMark(point),
  }));
  const spoken = data.filter(({ percent }) => percent !== null).map((point) => t('progress.point', point));

  return (
    <Card testID={`chart-${taskType}`}>
      <Row gap="small">
        <Icon name={TASK_LOOKS[taskType].icon} />
        <Text variant="strong">{name}</Text>
      </Row>
      <View onLayout={onLayout} style={{ height: HEIGHT * scale }}>
        {size && (
          <LineChart
            accessibilityLabel={[name, ...spoken].join('. ')}
            data={data}
            xKey="place"
            series={[{ yKey: 'percent', label: name, color: TASK_LOOKS[taskType].color, strokeWidth: 2 }]}
            width={size.width}
            height={HEIGHT * scale}
            yDomain={[0, 100]}
            theme={{ ...THEME, typography: { fontFamily: font.regular, axisLabelSize: 13 * scale } }}
            legend={false}
            showHorizontalGridLines
            labelStrategy="skip"
            formatXLabel={(place) => data[Number(place)]?.day ?? ''}
            // The wide space keeps the labels clear of the first point.
            formatYLabel={(percent) => `${percent}%\u2003`}
            yAxisLabelWidth={48 * scale}
            renderDot={({ x, y, color: fill, dataIndex }) => (
              <LevelDot key={dataIndex} x={x} y={y} fill={fill} mark={data[dataIndex]?.level ?? ''} />
            )}
          />
        )}
      </View>
    </Card>
  );
}
