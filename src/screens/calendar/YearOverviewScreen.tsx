import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MiniMonth } from '../../components/calendar/MiniMonth';
import { IconButton } from '../../components/common/IconButton';
import { QueryContent } from '../../components/common/QueryContent';
import { Text } from '../../components/common/Text';
import { ModalFrame } from '../../components/layout/ModalFrame';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { parseDateKey } from '../../domain/dateKey';
import { useYearOverview } from '../../hooks/useCalendarQueries';
import type { RootScreenProps } from '../../navigation/routes';
import { calendarStore, useCalendarActions } from '../../store/calendarStore';

export function YearOverviewScreen({ navigation }: RootScreenProps<'YearOverview'>): ReactElement {
  const selectedDate = calendarStore.useSelector((state) => state.selectedDate);
  const { showMonthOf } = useCalendarActions();
  const [year, setYear] = useState(parseDateKey(selectedDate).getFullYear());
  const query = useYearOverview(year);

  return (
    <ModalFrame>
      <View className="flex-row items-center gap-1 px-gutter pb-3 pt-3.5">
        <View className="flex-1">
          <Text role="heading" variant="display">
            {year}
          </Text>
          <Text variant="small" tone="textSecondary">
            Tap a month to open it
          </Text>
        </View>
        <IconButton icon="chevron-back" label="Previous year" onPress={() => setYear(year - 1)} />
        <IconButton icon="chevron-forward" label="Next year" onPress={() => setYear(year + 1)} />
        <View className="pl-2">
          <IconButton icon="close" label="Close" onPress={navigation.goBack} />
        </View>
      </View>
      <QueryContent query={query}>
        {(months) => (
          <ScrollContent>
            <View className="-mx-1.5 flex-row flex-wrap">
              {months.map((month) => (
                <MiniMonth
                  key={month.monthKey}
                  month={month}
                  onPress={() => {
                    showMonthOf(month.monthKey);
                    navigation.goBack();
                  }}
                />
              ))}
            </View>
          </ScrollContent>
        )}
      </QueryContent>
    </ModalFrame>
  );
}
