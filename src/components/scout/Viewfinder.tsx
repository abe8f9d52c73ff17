import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Stack } from '@/components/common/Stack';
import { brandColors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/spacing';

import type { CameraAccess } from './useCameraAccess';

type Props = { camera: CameraAccess; isCompact?: boolean };

/** The aiming frame over the camera, or the reason why the camera is off. */
export function Viewfinder({ camera, isCompact = false }: Props) {
  const { t } = useTranslation('scout', { keyPrefix: 'camera' });
  const { status } = camera;

  if (status === 'granted' || status === 'checking') {
    return (
      <Stack style={[styles.content, styles.frameContent]}>
        <View style={[styles.frame, isCompact && styles.compactFrame]} />
        {!isCompact && (
          <AppText variant="label" color="onHeader" align="center" style={styles.hint}>
            {t('hint')}
          </AppText>
        )}
      </Stack>
    );
  }
  if (isCompact) return null;

  const isWeb = Platform.OS === 'web';
  const hasSettingsLink = status === 'denied' && !isWeb;
  const canRequest = status !== 'demo' && (status !== 'denied' || camera.canAskAgain || isWeb);
  return (
    <Stack style={styles.content}>
      <Icon name="barcode-outline" size={40} color="onHeader" />
      <Stack gap="xs">
        <AppText variant="subheading" color="onHeader" align="center">
          {t(`${status}.title`)}
        </AppText>
        <AppText variant="label" color="onHeaderSecondary" align="center">
          {status === 'denied' && isWeb ? t('denied.webMessage') : t(`${status}.message`)}
        </AppText>
      </Stack>
      {canRequest && (
        <Button
          icon="camera-outline"
          label={t(status === 'undetermined' ? 'turnOn' : 'tryAgain')}
          onPress={camera.requestAccess}
        />
      )}
      {hasSettingsLink && (
        <Button
          icon="settings-outline"
          label={t('openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', padding: spacing.lg },
  // The padding keeps the frame clear of the torch button on a narrow phone.
  frameContent: { paddingHorizontal: MIN_TOUCH_SIZE + spacing.xl },
  frame: {
    width: '100%',
    maxWidth: 240,
    height: 140,
    borderWidth: 3,
    borderRadius: radius.card,
    borderColor: brandColors.onHeaderAccent,
  },
  compactFrame: { height: 84, marginVertical: -spacing.sm },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: brandColors.scrim,
  },
});
