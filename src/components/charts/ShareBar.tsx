import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import type { Tone } from '@/constants/colors';
import { radius } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { ChartLegend } from './ChartLegend';

type Props = {
  segments: readonly { key: string; label: string; value: number; tone: Tone }[];
  summary: string;
};

/** Parts of a whole as one bar. Segments that are not positive are omitted. */
export function ShareBar({ segments, summary }: Props) {
  const { tones } = useTheme().colors;
  const visibleSegments = segments.filter(({ value }) => value > 0);
  return (
    <Stack accessible role="img" aria-label={summary} gap="sm">
      <Row gap="xs">
        {visibleSegments.map(({ key, value, tone }) => (
          <View
            key={key}
            style={[styles.segment, { flexGrow: value, backgroundColor: tones[tone].graphic }]}
          />
        ))}
      </Row>
      <ChartLegend items={visibleSegments} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  segment: { height: 10, minWidth: 4, flexBasis: 0, borderRadius: radius.pill },
});
