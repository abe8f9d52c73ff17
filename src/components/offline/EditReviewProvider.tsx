import { createContext, type ReactNode, useCallback, useState } from 'react';

import { LazyOverlay } from '@/components/shell/LazyOverlay';
import { createLazyModule } from '@/lib/async/lazyModule';

const sheetModule = createLazyModule(() => import('./EditQueueSheet'));

export const OpenEditReviewContext = createContext(() => {});

/** Hosts the Review sheet above the screens, whose banners remount when their content loads. */
export function EditReviewProvider({ children }: { children: ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback(() => setIsOpen(true), []);
  const closeSheet = () => setIsOpen(false);

  return (
    <OpenEditReviewContext value={openSheet}>
      {children}
      {isOpen && (
        <LazyOverlay lazyModule={sheetModule} onClose={closeSheet}>
          {({ default: EditQueueSheet }) => <EditQueueSheet onClose={closeSheet} />}
        </LazyOverlay>
      )}
    </OpenEditReviewContext>
  );
}
