import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { TextLink } from '@/components/common/TextLink';

type Props = { termsUrl: string | null; privacyUrl: string | null };

export function LegalNotice({ termsUrl, privacyUrl }: Props) {
  const { t } = useTranslation('billing');
  return (
    <Stack gap="lg">
      <AppText variant="caption" color="secondary" align="center">
        {t('legal.renewal')}
      </AppText>
      <Row justify="center" gap="xl" wrap>
        {termsUrl && (
          <TextLink label={t('legal.terms')} onPress={() => void openBrowserAsync(termsUrl)} />
        )}
        {privacyUrl && (
          <TextLink label={t('legal.privacy')} onPress={() => void openBrowserAsync(privacyUrl)} />
        )}
      </Row>
    </Stack>
  );
}
