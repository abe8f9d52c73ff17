import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { EmptyState } from '@/components/common/EmptyState';
import { HeaderGradient } from '@/components/common/HeaderGradient';
import { Screen } from '@/components/common/Screen';
import { Stack } from '@/components/common/Stack';
import { MarketplaceButton } from '@/components/shell/MarketplaceButton';
import { radius } from '@/constants/spacing';

import { BarcodeCamera } from './BarcodeCamera';
import { CodeForm } from './CodeForm';
import { LookupOutcome } from './LookupOutcome';
import { RecentScans } from './RecentScans';
import type { CameraAccess } from './useCameraAccess';
import type { Lookup } from './useLookup';
import { Viewfinder } from './Viewfinder';

type Props = { lookup: Lookup; camera: CameraAccess; subtitle?: string };

export function WideScanner({ lookup, camera, subtitle }: Props) {
  const { t } = useTranslation('scout');
  const idleContent = (
    <EmptyState
      isPlain
      icon="barcode-outline"
      title={t('idle.title')}
      message={t('idle.message')}
    />
  );
  return (
    <Screen level="tab" title={t('title')} subtitle={subtitle} actions={<MarketplaceButton />}>
      <Columns weights={[2, 3]}>
        <Stack gap="lg">
          <Card>
            <CodeForm lookup={lookup} />
            <HeaderGradient style={styles.camera}>
              {camera.status === 'granted' && (
                <BarcodeCamera
                  isPaused={lookup.isLoading}
                  onScan={lookup.lookUp}
                  onFailure={camera.reportFailure}
                />
              )}
              <Viewfinder camera={camera} />
            </HeaderGradient>
          </Card>
          <RecentScans />
        </Stack>
        <Card>
          <LookupOutcome lookup={lookup} idleContent={idleContent} />
        </Card>
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({ camera: { borderRadius: radius.control, overflow: 'hidden' } });
