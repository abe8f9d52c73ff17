import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/common/Button';
import { Input } from '@/components/common/Input';
import { Stack } from '@/components/common/Stack';
import { useIsDemo } from '@/hooks/useAccess';
import { isApiError } from '@/lib/api/apiError';
import { getErrorMessage } from '@/lib/api/errorMessage';

import type { Lookup } from './useLookup';

const MAX_CODE_LENGTH = 32;

/** Whether the server refused the code that was typed into the form. */
export function hasTypedCodeError({ error, request }: Lookup): boolean {
  return isApiError(error) && error.status === 422 && request?.symbology === undefined;
}

type Props = { lookup: Lookup; autoFocus?: boolean };

export function CodeForm({ lookup, autoFocus }: Props) {
  const { t } = useTranslation('scout', { keyPrefix: 'form' });
  const [code, setCode] = useState('');
  const isDemo = useIsDemo();
  const isEmpty = code.trim() === '';
  const isSubmitted = lookup.request?.code === code;

  function submitCode() {
    if (isEmpty) return;
    Keyboard.dismiss();
    void lookup.lookUp({ code });
  }

  return (
    <Stack>
      <Input
        label={t('label')}
        placeholder={t('placeholder')}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
        error={isSubmitted && hasTypedCodeError(lookup) ? getErrorMessage(lookup.error) : undefined}
        maxLength={MAX_CODE_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        selectTextOnFocus
        disabled={isDemo}
      />
      {!isEmpty && (
        <Button
          icon="search"
          label={t('submit')}
          onPress={submitCode}
          isLoading={isSubmitted && lookup.isLoading}
        />
      )}
    </Stack>
  );
}
