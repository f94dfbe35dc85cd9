import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as Label } from 'react-native-svg';
import { useFormat } from '../../../../i18n/useFormat';
import { colors, fonts } from '../../../../theme/theme';
import { useIsDesk } from '../../../../theme/useIsDesk';
import { scaleFor, type Bar } from '../../model/bars';

const TOP = 18;
const BOTTOM = 24;
const CHARACTER = 7;
const LABEL = { fontFamily: fonts.medium, fontSize: 12, fill: colors.textSecondary };

interface Props {
  bars: Bar[];
  chosen: Bar;
  describe(bar: Bar): string;
  onChoose(bar: Bar): void;
}

export function BarChart({ bars, chosen, describe, onChoose }: Props) {
  const format = useFormat();
  const height = useIsDesk() ? 340 : 200;
  const [width, setWidth] = useState(0);
  const { min, max, ticks } = scaleFor(bars.map((bar) => bar.amount));
  const figureWidth = Math.max(...ticks.map((tick) => format.number(tick).length)) * CHARACTER;
  const left = figureWidth + CHARACTER;
  const slot = (width - left) / bars.length;
  const labelEvery = Math.ceil((7 * CHARACTER) / slot);
  const middleOf = (index: number) => left + slot * (index + 0.5);
  const y = (amount: number) => TOP + ((max - amount) / (max - min)) * (height - TOP - BOTTOM);
  const thickness = Math.min(44, slot * 0.7);

  return (
    <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {slot > 0 && (
        <Svg aria-hidden width={width} height={height}>
          {ticks.map((tick) => (
            <G key={tick}>
              <Line x1={left} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.border} />
              <Label {...LABEL} x={figureWidth} y={y(tick) + 4} textAnchor="end">
                {format.number(tick)}
              </Label>
            </G>
          ))}
          {bars.map((bar, index) => (
            <G key={bar.from}>
              <Rect
                x={middleOf(index) - thickness / 2}
                y={y(Math.max(0, bar.amount))}
                width={thickness}
                height={Math.abs(y(bar.amount) - y(0))}
                rx={Math.min(5, thickness / 3)}
                fill={
                  bar.amount < 0
                    ? colors.danger
                    : bar === chosen
                      ? colors.primaryDark
                      : colors.primary
                }
              />
              {slot > figureWidth && bar.amount !== 0 && (
                <Label
                  {...LABEL}
                  x={middleOf(index)}
                  y={y(Math.max(0, bar.amount)) - 5}
                  textAnchor="middle"
                >
                  {format.number(Math.round(bar.amount))}
                </Label>
              )}
              {index % labelEvery === 0 && middleOf(index) + 2.5 * CHARACTER < width && (
                <Label {...LABEL} x={middleOf(index)} y={height - 6} textAnchor="middle">
                  {bar.label}
                </Label>
              )}
            </G>
          ))}
        </Svg>
      )}
      <View style={[styles.targets, { left }]}>
        {bars.map((bar) => (
          <Pressable
            key={bar.from}
            role="img"
            tabIndex={-1}
            aria-label={describe(bar)}
            onPress={() => onChoose(bar)}
            style={styles.target}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  targets: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  target: { flex: 1 },
});
