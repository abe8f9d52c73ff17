import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Fill } from './Fill';
import { Row } from './Row';
import { Sheet, type SheetControlProps } from './Sheet';

type Props = SheetControlProps & { onReset: () => void; children: ReactNode };

/** Filters apply as they change, so "Done" only closes the sheet. */
export function FilterSheet({ onReset, ...sheetProps }: Props) {
  const { t } = useTranslation('common');
  return (
    <Sheet
      {...sheetProps}
      title={t('actions.filters')}
      footer={
        <Row>
          <Fill>
            <Button variant="secondary" label={t('actions.reset')} onPress={onReset} />
          </Fill>
          <Fill>
            <Button label={t('actions.done')} onPress={sheetProps.onClose} />
          </Fill>
        </Row>
      }
    />
  );
}
