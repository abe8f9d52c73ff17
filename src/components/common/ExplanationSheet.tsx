import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Banner } from './Banner';
import { KeyValueRow, type KeyValueRowProps } from './KeyValueRow';
import { Sheet, type SheetControlProps } from './Sheet';
import { Stack } from './Stack';

type Props = SheetControlProps & {
  title: string;
  subtitle?: string;
  value?: string;
  description?: string;
  /** The arithmetic, with the seller's own numbers. */
  rows?: KeyValueRowProps[];
  note?: string;
  footer?: ReactNode;
  children?: ReactNode;
};

export function ExplanationSheet({
  value,
  description,
  rows = [],
  note,
  children,
  ...sheetProps
}: Props) {
  return (
    <Sheet {...sheetProps}>
      <Stack gap="xs">
        {value !== undefined && <AppText variant="title">{value}</AppText>}
        {description !== undefined && (
          <AppText variant="label" color="secondary">
            {description}
          </AppText>
        )}
      </Stack>
      {rows.length > 0 && (
        <Stack>
          {rows.map((row) => (
            <KeyValueRow key={row.label} {...row} />
          ))}
        </Stack>
      )}
      {note !== undefined && <Banner tone="brand" message={note} />}
      {children}
    </Sheet>
  );
}
