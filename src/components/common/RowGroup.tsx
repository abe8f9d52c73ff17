import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/spacing';

import { Card } from './Card';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';
import { Stack } from './Stack';

type Props = { title?: string; action?: ReactNode; children: ReactNode };

export function RowGroup({ title, action, children }: Props) {
  return (
    <Stack gap="sm">
      {title !== undefined && <SectionHeader title={title} action={action} />}
      <Card style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={typeof child === 'object' && 'key' in child ? child.key : index}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm, gap: spacing.sm } });
