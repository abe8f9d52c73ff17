import type { ReactNode } from 'react';

import type { ScreenProps } from '@/components/common/screenTypes';

export type RepricerViewProps = {
  /** Returns the screen's header, with the button that only this tab has. */
  getScreenProps: (tabAction?: ReactNode) => ScreenProps;
};
