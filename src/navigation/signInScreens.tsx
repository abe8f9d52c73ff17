import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { i18n } from '@/locales';

import { createLazyScreen } from './createLazyScreen';

function renderFrame(state: ReactNode) {
  return <Screen title={i18n.t('auth:email.pageTitle')}>{state}</Screen>;
}

// Loading these on demand keeps the form libraries out of the web build's first paint.
export const SignInEmailScreen = createLazyScreen(
  () => import('@/screens/auth/SignInEmailScreen'),
  renderFrame,
);
export const SignInCodeScreen = createLazyScreen(
  () => import('@/screens/auth/SignInCodeScreen'),
  renderFrame,
);
