import { NavigationContext, useLinkTo } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CHROME_FONT_SCALE } from '@/constants/fonts';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsWide } from '@/hooks/useIsWide';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { Row } from './Row';
import type { ScreenProps } from './screenTypes';
import { NO_FOCUS_RING } from './surfaces';
import { useTitleFocus } from './useTitleFocus';

function BackButton({ onBack }: Pick<ScreenProps, 'onBack'>) {
  const { t } = useTranslation('common');
  const navigation = use(NavigationContext);
  const linkTo = useLinkTo();
  // A screen opened by URL has no history.
  const goBack = () => (navigation?.canGoBack() ? navigation.goBack() : linkTo('/'));
  return (
    <IconButton
      variant="header"
      icon="arrow-back"
      label={t('actions.back')}
      onPress={onBack ?? goBack}
    />
  );
}

export function ScreenTitleBar({
  title,
  subtitle,
  level = 'detail',
  onBack,
  actions,
  headerContent,
}: ScreenProps) {
  const isWide = useIsWide();
  const isCompact = useIsCompact();
  const phoneVariant = isCompact ? 'subheading' : 'heading';
  const focusProps = useTitleFocus();
  const hasBackButton = level === 'detail' || (level === 'section' && !isWide);
  return (
    <Row gap={isCompact ? 'sm' : 'md'} wrap={isWide} style={styles.bar}>
      {hasBackButton ? <BackButton onBack={onBack} /> : !isWide && !isCompact && <Logo />}
      <View {...focusProps} style={[styles.title, isWide && styles.wideTitle]}>
        <AppText
          role="heading"
          headingLevel={1}
          variant={isWide ? 'title' : phoneVariant}
          weight="semibold"
          color="onHeader"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="onHeaderSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {isWide && headerContent}
      {actions ? <Row gap={isCompact ? 'xs' : 'sm'}>{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center' },
  title: { ...NO_FOCUS_RING, flex: 1, minWidth: 0 },
  wideTitle: { minWidth: 200 },
});
