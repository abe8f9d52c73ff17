import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Row';

type Props = { title: string; detail?: string; action?: ReactNode };

export function SectionHeader({ title, detail, action }: Props) {
  return (
    <Row wrap>
      <AppText role="heading" variant="subheading" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="secondary">
          {detail}
        </AppText>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1 } });
