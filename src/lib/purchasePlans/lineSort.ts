import type { PlanLine } from '@/lib/api/generated';

type Line = Pick<PlanLine, 'title' | 'quantity' | 'case_size' | 'unit_cost'>;

export const LINE_SORT_VALUE_GETTERS = {
  title: (line: Line) => line.title.toLowerCase(),
  quantity: (line: Line) => line.quantity,
  cases: (line: Line) => (line.case_size ? line.quantity / line.case_size : 0),
  unit_cost: (line: Line) => line.unit_cost ?? -1,
  total: (line: Line) => (line.unit_cost ?? -1) * line.quantity,
};
