import type { IsoDate } from '@/lib/dates/calendar';

import type { FieldFrameProps } from './FieldFrame';

export type DateInputProps = FieldFrameProps & {
  /** An empty string means no date. */
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  disabled?: boolean;
};
