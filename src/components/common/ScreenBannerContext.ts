import { createContext, type ReactNode } from 'react';

/** App-wide banners, such as offline or demo, that every screen shows above its content. */
export const ScreenBannerContext = createContext<ReactNode>(null);
