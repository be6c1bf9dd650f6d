import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Dialog } from '@/components/ui/Dialog';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useToday } from '@/hooks/use-clock';
import {
  type CalendarRange,
  createCalendarRange,
} from '@/lib/time/calendar-day';
import { DatePicker } from '@/screens/shared/DatePicker';

const MAX_DAY_COUNT = 31;

type Props = {
  range: CalendarRange;
  onSelect(range: CalendarRange): void;
  onClose(): void;
};

export function HistoryCalendarDialog({ range, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const [mode, setMode] = useState<'day' | 'range'>(
    range.firstDay === range.lastDay ? 'day' : 'range',
  );
  return (
    <Dialog kind="picker" title={t('calendar.title')} onClose={onClose}>
      <SegmentedControl
        label={t('calendar.title')}
        options={[
          { value: 'day', label: t('calendar.day') },
          { value: 'range', label: t('calendar.range') },
        ]}
        value={mode}
        onChange={setMode}
      />
      <DatePicker
        mode={mode}
        selection={range}
        maxDayCount={MAX_DAY_COUNT}
        onSelect={onSelect}
      />
      <View className="flex-row gap-2">
        <ActionButton
          variant="plain"
          className="flex-1"
          label={t('common.cancel')}
          onPress={onClose}
        />
        <ActionButton
          variant="secondary"
          className="flex-1"
          label={t('common.today')}
          onPress={() => onSelect(createCalendarRange(today))}
        />
      </View>
    </Dialog>
  );
}
