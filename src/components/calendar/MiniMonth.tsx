import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';

import { toMonthKey } from '../../domain/calendarDays';
import type { OverviewMonth } from '../../domain/calendarYear';
import { parseDateKey } from '../../domain/dateKey';
import { formatCount } from '../../domain/textFormat';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useFormatters, useToday } from '../../store/environmentStore';
import { colors, fontFamilies } from '../../theme/tokens';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const CELL_WIDTH = 16;
const CELL_HEIGHT = 20;
const GRID_WIDTH = 7 * CELL_WIDTH;
const GRID_HEIGHT = 6 * CELL_HEIGHT;

interface MiniMonthProps {
  month: OverviewMonth;
  onPress: () => void;
}

/** The days are one SVG, which scales with the width of the month's column. */
export function MiniMonth({ month, onPress }: MiniMonthProps): ReactElement {
  const today = useToday();
  const isWideLayout = useIsWideLayout();
  const { formatShortMonth, formatMonthAndYear } = useFormatters();
  const { monthKey, sessionCount, firstColumnIndex, days } = month;
  const monthStart = parseDateKey(monthKey);

  return (
    <Touchable
      label={`${formatMonthAndYear(monthStart)}, ${formatCount(sessionCount, 'session')}`}
      className={`gap-1 px-1.5 ${isWideLayout ? 'w-1/4 py-5' : 'w-1/3 pb-2'}`}
      onPress={onPress}
    >
      <View className="flex-row items-baseline justify-between px-0.5">
        <Text
          weight="semibold"
          tone={monthKey === toMonthKey(today) ? 'accent' : 'textPrimary'}
          maxFontSizeMultiplier={1.4}
        >
          {formatShortMonth(monthStart)}
        </Text>
        {sessionCount > 0 && (
          <Text variant="caption" tone="textMuted" maxFontSizeMultiplier={1.4}>
            {sessionCount}
          </Text>
        )}
      </View>
      <View className="pointer-events-none" style={{ aspectRatio: GRID_WIDTH / GRID_HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`}>
          {days.map(({ dateKey, dayOfMonth, color }, index) => {
            const x = ((firstColumnIndex + index) % 7) * CELL_WIDTH;
            const y = Math.floor((firstColumnIndex + index) / 7) * CELL_HEIGHT;
            const freeColor = dateKey === today ? colors.accent : colors.textSecondary;
            return (
              <G key={dateKey}>
                {color && (
                  <Rect
                    x={x + 0.5}
                    y={y + 1.5}
                    width={CELL_WIDTH - 1}
                    height={CELL_HEIGHT - 3}
                    rx={4.5}
                    fill={color}
                  />
                )}
                <SvgText
                  x={x + CELL_WIDTH / 2}
                  y={y + CELL_HEIGHT / 2 + 3.4}
                  textAnchor="middle"
                  fontSize={9.5}
                  fontFamily={color || dateKey === today ? fontFamilies.bold : fontFamilies.regular}
                  fill={color ? colors.background : freeColor}
                >
                  {dayOfMonth}
                </SvgText>
              </G>
            );
          })}
        </Svg>
      </View>
    </Touchable>
  );
}
