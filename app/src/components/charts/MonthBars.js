import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { FONTS } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../Theme';

export default function MonthBars({ months, chosen, onChoose, width, height }) {
  const format = useFormat();
  const { colors } = useTheme();
  const theme = {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.rule,
    axis: colors.outline,
    text: colors.ink,
    mutedText: colors.muted,
    typography: { fontFamily: FONTS.regular, axisLabelSize: 12 },
  };

  function renderBar({ bar: { key, dataIndex, x, y, width: across, height: tall } }) {
    const { month, amount, isFaint } = months[dataIndex];
    const color = amount < 0 ? colors.loss : colors.brand;
    const fillOpacity = isFaint ? 0 : month === chosen ? 1 : 0.35;
    return (
      <Rect
        key={key}
        x={x}
        y={y}
        width={across}
        height={tall}
        rx={4}
        fill={color}
        fillOpacity={fillOpacity}
        stroke={color}
        strokeDasharray={isFaint ? '3 2' : undefined}
      />
    );
  }

  return (
    <BarChart
      data={months}
      xKey="month"
      yKey="amount"
      width={width}
      height={height}
      theme={theme}
      yTickCount={4}
      labelStrategy="show"
      formatXLabel={(month) => format.month(month, 'MMM').slice(0, width > 480 ? 3 : 1)}
      formatYLabel={format.shortMoney}
      interaction={{ mode: 'tap', onSelect: ({ dataIndex }) => onChoose(months[dataIndex].month) }}
      renderBar={renderBar}
    />
  );
}
