import { useStore } from 'zustand';

import {
  EMPTY_STAY_FILTER,
  type StayCriteria,
  type StayFilter,
} from '@/lib/stays/stay-filter';
import { resolveDatePreset } from '@/lib/time/date-presets';

import { showWriteError } from './toasts';
import { useToday } from './use-clock';
import { useRuntime } from './use-runtime';

export function useStayFilter(): StayFilter {
  return useStore(useRuntime().stayFilter);
}

export function useStayCriteria(): StayCriteria {
  const filter = useStayFilter();
  const today = useToday();
  const { dates } = filter;
  return {
    ...filter,
    dates: typeof dates === 'string' ? resolveDatePreset(dates, today) : dates,
  };
}

export function useStayFilterActions() {
  const { stayFilter } = useRuntime();
  const updateFilter = (changes: Partial<StayFilter>) => {
    stayFilter.updateState(changes).catch(showWriteError);
  };
  return { updateFilter, clearFilter: () => updateFilter(EMPTY_STAY_FILTER) };
}
