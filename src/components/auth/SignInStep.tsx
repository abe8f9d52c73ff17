import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Stack } from '@/components/common/Stack';
import { useIsWide } from '@/hooks/useIsWide';

import { AuthSplitLayout } from './AuthSplitLayout';

type Props = {
  title: string;
  icon: IconName;
  heading: string;
  description: string;
  children: ReactNode;
};

/** The frame of the email step and the code step. */
export function SignInStep({ title, icon, heading, description, children }: Props) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const isWide = useIsWide();

  function goBack() {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Welcome' }] });
  }

  const content = (
    <Stack gap="lg">
      <Stack gap="xs">
        <AppText role="heading" variant="title">
          {heading}
        </AppText>
        <AppText color="secondary">{description}</AppText>
      </Stack>
      {children}
    </Stack>
  );

  if (isWide) {
    return (
      <AuthSplitLayout>
        <Row>
          <IconButton
            variant="tinted"
            icon="arrow-back"
            label={t('actions.back')}
            onPress={goBack}
          />
        </Row>
        {content}
      </AuthSplitLayout>
    );
  }
  return (
    <Screen title={title} onBack={goBack} hasOverlap>
      <Card>
        <IconTile icon={icon} tone="accent" size={48} />
        {content}
      </Card>
    </Screen>
  );
}
