import type { ReactNode } from 'react';

export type ScreenProps = {
  title: string;
  subtitle?: string;
  /** `tab` shows the logo. `section` has a back button on phones only. `detail` always has one. */
  level?: 'tab' | 'section' | 'detail';
  onBack?: () => void;
  actions?: ReactNode;
  /** Controls on the header. They stay fixed on phones. */
  headerContent?: ReactNode;
  /** A leading figure on the header's background. It scrolls with the content. */
  hero?: ReactNode;
  /** A full-width strip under the header, such as `Tabs`. */
  toolbar?: ReactNode;
  /** The first card overlaps the header's lower edge. */
  hasOverlap?: boolean;
  banner?: ReactNode;
  footer?: ReactNode;
  /** The pull-to-refresh spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
  /** Limits the width on wide windows, for forms. */
  isNarrow?: boolean;
  /** Centers `children` vertically on phones, for a screen that shows only a state. */
  isCentered?: boolean;
  children?: ReactNode;
};
