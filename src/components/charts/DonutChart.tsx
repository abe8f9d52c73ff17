import { arc, pie, type PieArcDatum } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Fill } from '@/components/common/Fill';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import type { Tone } from '@/constants/colors';
import { MAX_CHROME_FONT_SCALE } from '@/constants/fonts';
import { useTheme } from '@/hooks/useTheme';

import { LegendDot } from './ChartLegend';

const SIZE = 168;
const RADIUS = SIZE / 2;
// Excludes violet, which is close to both brand and info in the dark theme.
const DEFAULT_TONES: Tone[] = ['brand', 'accent', 'info', 'positive', 'warning', 'negative'];

type Segment = { key: string; label: string; value: number; valueLabel: string; tone?: Tone };

type Props = {
  segments: readonly Segment[];
  centerValue: string;
  centerLabel: string;
  summary: string;
};

const createSlices = pie<Segment>()
  .value(({ value }) => value)
  .sort(null)
  .padAngle(0.025);
const createArcPath = arc<PieArcDatum<Segment>>()
  .innerRadius(RADIUS - 20)
  .outerRadius(RADIUS)
  .cornerRadius(4);

function getSegmentTone(segment: Segment, index: number): Tone {
  return segment.tone ?? DEFAULT_TONES[index] ?? 'neutral';
}

export function DonutChart({ segments, centerValue, centerLabel, summary }: Props) {
  const { tones } = useTheme().colors;
  return (
    <Row wrap gap="xl" justify="center">
      <View accessible role="img" aria-label={summary}>
        <Svg width={SIZE} height={SIZE} viewBox={`${-RADIUS} ${-RADIUS} ${SIZE} ${SIZE}`}>
          {createSlices([...segments]).map((slice, index) => (
            <Path
              key={slice.data.key}
              d={createArcPath(slice) ?? ''}
              fill={tones[getSegmentTone(slice.data, index)].graphic}
            />
          ))}
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.center]}>
          <AppText
            variant={centerValue.length > 10 ? 'body' : 'heading'}
            weight="bold"
            maxFontSizeMultiplier={1}
          >
            {centerValue}
          </AppText>
          <AppText variant="micro" color="secondary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {centerLabel}
          </AppText>
        </View>
      </View>
      <Stack gap="sm" style={styles.legend}>
        {segments.map((segment, index) => (
          <Row key={segment.key} accessible>
            <LegendDot tone={getSegmentTone(segment, index)} />
            <Fill>
              <AppText variant="label" numberOfLines={2}>
                {segment.label}
              </AppText>
            </Fill>
            <AppText variant="label" weight="semibold">
              {segment.valueLabel}
            </AppText>
          </Row>
        ))}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  legend: { flexGrow: 1, flexBasis: 220 },
});
