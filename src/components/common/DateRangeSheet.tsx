import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, addMonths, type IsoDate } from '@/lib/dates/calendar';
import { formatDate } from '@/lib/dates/format';
import { type DateRange, getLastDate, RANGE_SHORTCUTS, resolveShortcut } from '@/lib/dates/periods';

import { Button } from './Button';
import { Chip } from './Chip';
import { DateInput } from './DateInput';
import { Row } from './Row';
import { Sheet, type SheetControlProps } from './Sheet';

const MAX_HISTORY_MONTHS = 240;

type Props = SheetControlProps & {
  range: DateRange;
  today: IsoDate;
  onApply: (range: DateRange) => void;
};

export function DateRangeSheet(props: Props) {
  const { t } = useTranslation('common');
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={t('period.label')}>
      <DateRangeForm {...props} />
    </Sheet>
  );
}

function DateRangeForm({ range, today, onApply, onClose }: Props) {
  const { t } = useTranslation('common');
  const [firstDate, setFirstDate] = useState(range.start);
  const [lastDate, setLastDate] = useState(getLastDate(range));
  const [isSubmitted, setIsSubmitted] = useState(false);

  const minDate = addMonths(today, -MAX_HISTORY_MONTHS);
  const findBoundsError = (date: IsoDate) =>
    date < minDate || date > today
      ? t('period.outOfBounds', {
          min: formatDate(minDate, 'medium'),
          max: formatDate(today, 'medium'),
        })
      : undefined;
  const firstError = findBoundsError(firstDate);
  const lastError =
    findBoundsError(lastDate) ?? (lastDate < firstDate ? t('period.reversed') : undefined);

  const applyRange = (selectedRange: DateRange) => {
    onClose();
    onApply(selectedRange);
  };
  const submitDates = () => {
    setIsSubmitted(true);
    if (!firstError && !lastError) applyRange({ start: firstDate, end: addDays(lastDate, 1) });
  };

  return (
    <>
      <Row wrap>
        {RANGE_SHORTCUTS.map((shortcut) => {
          const shortcutRange = resolveShortcut(shortcut, today);
          const isSelected =
            shortcutRange.start === firstDate && getLastDate(shortcutRange) === lastDate;
          return (
            <Chip
              key={shortcut}
              label={t(`period.${shortcut}`)}
              isSelected={isSelected}
              onPress={() => applyRange(shortcutRange)}
            />
          );
        })}
      </Row>
      <DateInput
        label={t('period.from')}
        value={firstDate}
        onChange={setFirstDate}
        minDate={minDate}
        maxDate={today}
        error={isSubmitted ? firstError : undefined}
      />
      <DateInput
        label={t('period.to')}
        value={lastDate}
        onChange={setLastDate}
        minDate={minDate}
        maxDate={today}
        error={isSubmitted ? lastError : undefined}
      />
      <Button label={t('actions.apply')} onPress={submitDates} />
    </>
  );
}
