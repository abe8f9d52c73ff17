import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useZodForm } from '@/hooks/useZodForm';
import { createTextSchema } from '@/lib/forms/schemas';

const MAX_NAME_LENGTH = 120;

interface Props {
  title: string;
  hint: string;
  initialName: string;
  isOptional?: boolean;
  onSave: (name: string) => Promise<{ error?: unknown }>;
  onClose: () => void;
}

export function NameSheet({ title, hint, initialName, isOptional, onSave, onClose }: Props) {
  const { t } = useTranslation('account');
  const schema = z.object({ name: createTextSchema({ maxLength: MAX_NAME_LENGTH, isOptional }) });
  const { control, handleSubmit, formState } = useZodForm(schema, { name: initialName });
  const [error, setError] = useState<unknown>();

  const submit = handleSubmit(async ({ name }) => {
    const result = await onSave(name);
    if (result.error) setError(result.error);
    else onClose();
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={title}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('save')}
            isLoading={formState.isSubmitting}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('name')}
        hint={hint}
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  );
}
