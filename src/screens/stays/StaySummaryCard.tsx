import { PatternGridView } from '@/components/stays/PatternGridView';
import { StayFigures } from '@/components/stays/StayFigures';
import { Card } from '@/components/ui/Card';
import { useStayFilterActions } from '@/hooks/use-stay-filter';
import type { PatternGrid, StaySummary } from '@/lib/stays/stay-statistics';
import { MINUTES_PER_DAY } from '@/lib/time/durations';

export function StaySummaryCard({
  summary,
  grid,
}: {
  summary: StaySummary;
  grid: PatternGrid;
}) {
  const { updateFilter } = useStayFilterActions();

  function filterByCell(weekday: number, hour: number) {
    updateFilter({
      weekdays: [weekday],
      fromMinute: hour * 60,
      toMinute: ((hour + 1) * 60) % MINUTES_PER_DAY,
      matchesOverlap: true,
    });
  }

  return (
    <Card className="gap-2 px-3.5 py-3">
      <StayFigures summary={summary} />
      <PatternGridView grid={grid} onPressCell={filterByCell} />
    </Card>
  );
}
