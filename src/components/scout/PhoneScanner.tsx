import { useAndroidBack } from '@/hooks/useAndroidBack';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { Fill } from '@/components/common/Fill';
import { HeaderGradient } from '@/components/common/HeaderGradient';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { ScreenBannerContext } from '@/components/common/ScreenBannerContext';
import { ScreenTitleBar } from '@/components/common/ScreenTitleBar';
import { MarketplaceButton } from '@/components/shell/MarketplaceButton';
import { radius, spacing } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { navigate } from '@/navigation/navigate';

import { BarcodeCamera } from './BarcodeCamera';
import { CodeForm } from './CodeForm';
import { LookupOutcome } from './LookupOutcome';
import { RecentScans } from './RecentScans';
import type { CameraAccess } from './useCameraAccess';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';
import type { Lookup } from './useLookup';
import { Viewfinder } from './Viewfinder';

type Props = { lookup: Lookup; camera: CameraAccess; subtitle?: string };

/** The camera stays live above the result, so the next scan needs no tap. */
export function PhoneScanner({ lookup, camera, subtitle }: Props) {
  const { t } = useTranslation('scout');
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const appBanner = use(ScreenBannerContext);
  const isKeyboardOpen = useIsKeyboardOpen();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTypingRequested, setIsTypingRequested] = useState(false);
  const hasCamera = camera.status === 'granted';
  const hasResult = Boolean(lookup.data?.result);
  const isIdle = lookup.request === undefined;
  const isScan = lookup.request?.symbology !== undefined;
  const { reset } = lookup;

  function closeResult(shouldFocusForm: boolean) {
    setIsTypingRequested(shouldFocusForm);
    reset();
  }

  useAndroidBack(isIdle ? undefined : reset);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <HeaderGradient style={styles.header}>
        {hasCamera && (
          <BarcodeCamera
            isTorchOn={isTorchOn}
            isPaused={lookup.isLoading || isKeyboardOpen}
            onScan={(request) => {
              setIsTypingRequested(false);
              void lookup.lookUp(request);
            }}
            onFailure={camera.reportFailure}
          />
        )}
        <View
          style={[
            styles.titleBar,
            hasCamera && styles.scrim,
            { paddingTop: insets.top + spacing.md },
          ]}
        >
          <ScreenTitleBar
            level="tab"
            title={t('title')}
            subtitle={subtitle}
            actions={
              <>
                <MarketplaceButton />
                <IconButton
                  variant="header"
                  icon="star-outline"
                  label={t('favourites.title')}
                  onPress={() => navigate('Favourites')}
                />
              </>
            }
          />
        </View>
        {!isKeyboardOpen && (
          <View>
            <Viewfinder camera={camera} isCompact={!isIdle} />
            {hasCamera && (
              <View style={styles.torch}>
                <IconButton
                  variant="header"
                  icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
                  label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
                  onPress={() => setIsTorchOn(!isTorchOn)}
                />
              </View>
            )}
          </View>
        )}
      </HeaderGradient>
      <View style={styles.panel}>
        <ScrollView
          key={lookup.data?.result?.product.id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          contentContainerStyle={styles.content}
        >
          {appBanner}
          {!hasResult && !isScan && (
            <CodeForm lookup={lookup} autoFocus={isTypingRequested && isIdle} />
          )}
          <LookupOutcome lookup={lookup} idleContent={<RecentScans />} />
        </ScrollView>
        {hasResult && !isKeyboardOpen && (
          <Row style={styles.footer}>
            <IconButton
              variant="tinted"
              icon="keypad-outline"
              label={t('form.open')}
              onPress={() => closeResult(true)}
            />
            <Fill>
              <Button
                variant="secondary"
                icon={hasCamera ? 'barcode-outline' : undefined}
                label={t(hasCamera ? 'result.scanNext' : 'result.close')}
                onPress={() => closeResult(false)}
              />
            </Fill>
          </Row>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.card },
    header: { paddingBottom: radius.sheet, overflow: 'hidden' },
    titleBar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
    scrim: { backgroundColor: colors.scrim },
    torch: {
      position: 'absolute',
      right: spacing.lg,
      bottom: spacing.md,
      borderRadius: radius.pill,
      backgroundColor: colors.scrim,
    },
    panel: {
      flex: 1,
      marginTop: -radius.sheet,
      overflow: 'hidden',
      backgroundColor: colors.card,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
    },
    content: { padding: spacing.lg, gap: spacing.lg },
    footer: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
  });
