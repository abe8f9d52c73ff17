import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useLazyCheckHealthQuery } from '@/lib/api/generated';

/** Opens sign-in once the server answers. An unreachable server leaves the user on Welcome. */
export function SignInButton() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const [checkHealth, { error, isFetching }] = useLazyCheckHealthQuery();

  const openSignIn = async () => {
    const result = await checkHealth();
    if (!result.error) navigation.navigate('SignInEmail');
  };

  return (
    <>
      {!isFetching && <ErrorBanner error={error} />}
      <Button label={t('welcome.signIn')} isLoading={isFetching} onPress={openSignIn} />
    </>
  );
}
