import { View } from 'react-native';

import type { CalendarDay } from '../../domain/calendar';
import { formatCount } from '../../domain/format';
import type { Timestamp } from '../../domain/time';
import { useDateFormats } from '../../hooks/useDateFormats';
import { createStylesHook, radii, spacing, useTheme } from '../../theme';
import { AppText, Touchable } from '../ui';

interface WeekStripProps {
  week: CalendarDay[];
  selectedDay: Timestamp;
  onSelect: (day: Timestamp) => void;
}

const MAX_DOT_COUNT = 4;

export function WeekStrip({ week, selectedDay, onSelect }: WeekStripProps) {
  const styles = useStyles();
  const { colors, getRecipeColor } = useTheme();
  const { formatWeekday } = useDateFormats();
  return (
    <View role="radiogroup" aria-label="Day" style={styles.strip}>
      {week.map(({ day, meals }) => {
        const isSelected = day === selectedDay;
        const color = isSelected ? 'onPrimary' : 'text';
        const dishColors = meals.flatMap(meal =>
          meal.dishes.map(dish => getRecipeColor(dish.color)),
        );
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`${formatWeekday(day)} ${new Date(
              day,
            ).getDate()}, ${formatCount(meals.length, 'meal')}`}
            onPress={() => onSelect(day)}
            style={[styles.day, isSelected && styles.selected]}>
            <AppText
              variant="caption"
              color={color}
              maxFontSizeMultiplier={1.25}
              numberOfLines={1}>
              {formatWeekday(day)}
            </AppText>
            <AppText
              weight="semibold"
              color={color}
              maxFontSizeMultiplier={1.5}
              isTabular>
              {new Date(day).getDate()}
            </AppText>
            <View style={styles.dots}>
              {dishColors.slice(0, MAX_DOT_COUNT).map((dishColor, index) => (
                <View
                  key={index}
                  style={[
                    styles.dot,
                    {
                      backgroundColor: isSelected
                        ? colors.onPrimary
                        : dishColor,
                    },
                  ]}
                />
              ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  strip: { flexDirection: 'row', gap: spacing.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: 2, height: 5 },
  dot: { width: 5, height: 5, borderRadius: radii.round },
}));
