import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';

type Props = { label: string; value: string; detail: string; badge?: ReactNode };

/** The answer that leads a card. */
export function Headline({ label, value, detail, badge }: Props) {
  return (
    <View aria-live="polite">
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <Row wrap justify="between" gap="xs">
        <AppText variant="title" weight="bold">
          {value}
        </AppText>
        {badge}
      </Row>
      {detail !== '' && (
        <AppText variant="caption" color="secondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}
