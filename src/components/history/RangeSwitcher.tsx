import { useTranslation } from 'react-i18next';

import { FloatingPill } from '@/components/ui/FloatingPill';
import { AppText } from '@/components/ui/AppText';
import {
  CalendarIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
} from '@/components/ui/icons';
import { Overlay } from '@/components/ui/Overlay';
import { RoundButton } from '@/components/ui/RoundButton';
import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { formatCalendarRange } from '@/i18n/format';
import {
  addCalendarDays,
  type CalendarDay,
  type CalendarRange,
  countCalendarDays,
} from '@/lib/time/calendar-day';

type Props = {
  range: CalendarRange;
  today: CalendarDay;
  onChange(range: CalendarRange): void;
  onOpenCalendar(): void;
};

export function RangeSwitcher({
  range,
  today,
  onChange,
  onOpenCalendar,
}: Props) {
  const { t } = useTranslation();
  const count = countCalendarDays(range);
  const dates = formatCalendarRange(range, today);

  function shiftRange(dayCount: number) {
    const lastDay = addCalendarDays(range.lastDay, dayCount);
    onChange({
      firstDay: addCalendarDays(range.firstDay, dayCount),
      lastDay: lastDay < today ? lastDay : today,
    });
  }

  return (
    <Overlay className="flex-1 flex-row items-center justify-center gap-2">
      <RoundButton
        icon={ChevronLeftIcon}
        label={t('history.previous', { count })}
        onPress={() => shiftRange(-count)}
      />
      <FloatingPill
        role="button"
        aria-label={t('history.chooseDates', { dates })}
        onPress={onOpenCalendar}
        className="min-w-40"
      >
        <ThemedIcon icon={CalendarIcon} color="foreground" size={16} />
        <AppText
          variant="label"
          className="shrink text-center"
          maxFontSizeMultiplier={1.3}
        >
          {dates}
        </AppText>
      </FloatingPill>
      <RoundButton
        icon={ChevronRightIcon}
        label={t('history.next', { count })}
        isDisabled={range.lastDay >= today}
        onPress={() => shiftRange(count)}
      />
    </Overlay>
  );
}
