import type { Tone } from '@/constants/colors';

/** A null `y` leaves a gap in the line. */
export type ChartPoint = { x: number; y: number | null };

export type ChartSeries = {
  key: string;
  points: readonly ChartPoint[];
  tone?: Tone;
  isDashed?: boolean;
  hasFill?: boolean;
  curve?: 'smooth' | 'linear' | 'step';
};

export type BandPoint = { x: number; low: number; high: number };

export type ChartAnnotations = {
  bands?: readonly { key: string; points: readonly BandPoint[]; tone?: Tone }[];
  spans?: readonly { key: string; from: number; to: number; label?: string; tone?: Tone }[];
  markers?: readonly {
    key: string;
    x: number;
    y: number;
    label?: string;
    tone?: Tone;
    isLabelOnly?: boolean;
  }[];
  referenceLines?: readonly { key: string; y: number; label?: string; tone?: Tone }[];
};
