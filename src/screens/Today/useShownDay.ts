import type { DateRange, LocalDate } from '@leeway/protocol/dates';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { isWithin } from '../../domain/schedule/ranges';
import { useDevice } from '../../hooks/useDevice';
import { useToday } from '../../state/clock';
import { useRecordsStore } from '../../state/records';
import type { TabRoutes } from '../../types/navigation';

interface ShownDay {
  date: LocalDate;
  /** The days that can be shown. */
  range: DateRange;
  show: (date: LocalDate) => void;
}

/** Today, or an earlier day until the student next comes to the tab or to the app. */
export function useShownDay(): ShownDay {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const { lifecycle } = useDevice();
  const today = useToday();
  const startDate = useRecordsStore((state) => state.current.semester.startDate);
  const [earlier, setEarlier] = useState<LocalDate | null>(null);

  useEffect(() => navigation.addListener('tabPress', () => setEarlier(null)), [navigation]);
  useEffect(() => lifecycle.onResume(() => setEarlier(null)), [lifecycle]);

  const range = { from: startDate < today ? startDate : today, until: today };
  return {
    date: earlier && isWithin(earlier, range) ? earlier : today,
    range,
    show: (date) => setEarlier(date < today ? date : null),
  };
}
