import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { MAX_CHROME_FONT_SCALE } from '@/constants/fonts';

type Props = { label: string; value: string; children?: ReactNode };

/** A figure on the header. `children` go to its right. */
export function AdSpendHero({ label, value, children }: Props) {
  return (
    <Stack gap="xs">
      <AppText variant="caption" color="onHeaderSecondary">
        {label}
      </AppText>
      <Row wrap justify="between">
        <AppText variant="hero" color="onHeader" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {value}
        </AppText>
        {children}
      </Row>
    </Stack>
  );
}
