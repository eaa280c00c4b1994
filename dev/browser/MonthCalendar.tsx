import { radius, spacing, typography } from '@/theme/tokens';
import {
  addMonths,
  eachDayOfInterval,
  endOfMonth,
  endOfWeek,
  isSameDay,
  isSameMonth,
  startOfMonth,
  startOfWeek,
} from 'date-fns';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconButton, Text, useTheme } from 'react-native-paper';

interface MonthCalendarProps {
  selectedDate: Date;
  languageTag: string;
  onSelect(date: Date): void;
}

export function MonthCalendar({ selectedDate, languageTag, onSelect }: MonthCalendarProps) {
  const { colors } = useTheme();
  const formatDate = (date: Date, options: Intl.DateTimeFormatOptions) =>
    date.toLocaleDateString(languageTag, options);
  const days = eachDayOfInterval({
    start: startOfWeek(startOfMonth(selectedDate), { weekStartsOn: 1 }),
    end: endOfWeek(endOfMonth(selectedDate), { weekStartsOn: 1 }),
  });

  const renderMonthButton = (icon: string, month: Date) => (
    <IconButton
      icon={icon}
      accessibilityLabel={formatDate(month, { year: 'numeric', month: 'long' })}
      onPress={() => onSelect(month)}
    />
  );

  const renderDay = (day: Date) => {
    const isSelected = isSameDay(day, selectedDate);
    return (
      <Pressable
        role="button"
        aria-label={formatDate(day, { dateStyle: 'long' })}
        onPress={() => onSelect(day)}
        style={[styles.day, isSelected && { backgroundColor: colors.primary }]}
      >
        <Text style={[typography.body, isSelected && { color: colors.onPrimary }]}>
          {day.getDate()}
        </Text>
      </Pressable>
    );
  };

  return (
    <View>
      <View style={styles.header}>
        {renderMonthButton('chevron-left', addMonths(selectedDate, -1))}
        <Text style={typography.bodyStrong}>
          {formatDate(selectedDate, { year: 'numeric', month: 'long' })}
        </Text>
        {renderMonthButton('chevron-right', addMonths(selectedDate, 1))}
      </View>
      <View style={styles.grid}>
        {days.slice(0, 7).map((day) => (
          <View key={`weekday-${day.getDay()}`} style={styles.cell}>
            <Text style={[typography.caption, { color: colors.onSurfaceVariant }]}>
              {formatDate(day, { weekday: 'narrow' })}
            </Text>
          </View>
        ))}
        {days.map((day) => (
          <View key={day.getTime()} style={styles.cell}>
            {isSameMonth(day, selectedDate) && renderDay(day)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center', height: 42, justifyContent: 'center', width: '14.28%' },
  day: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
});
