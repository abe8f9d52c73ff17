import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Fill } from '@/components/common/Fill';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { RowTile } from '@/components/common/RowTile';
import { useIsDemo } from '@/hooks/useAccess';
import { useAccount } from '@/hooks/useAccount';
import { useUpdateProfileMutation } from '@/lib/api/generated';

import { Avatar } from './Avatar';
import { NameSheet } from './NameSheet';

export function ProfileCard() {
  const { t } = useTranslation('account');
  const { user } = useAccount();
  const isDemo = useIsDemo();
  const [updateProfile] = useUpdateProfileMutation();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card>
      <Row gap="md">
        <RowTile>
          <Avatar name={user.name ?? user.email} tone="accent" size={56} />
        </RowTile>
        <Fill>
          <AppText variant="subheading" weight="semibold" numberOfLines={2}>
            {user.name ?? user.email}
          </AppText>
          <AppText variant="caption" color="secondary">
            {user.name ? user.email : t('profile.noName')}
          </AppText>
        </Fill>
        <IconButton
          icon="create-outline"
          variant="tinted"
          label={t('profile.edit')}
          disabled={isDemo}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {isEditing && (
        <NameSheet
          title={t('profile.title')}
          hint={t('profile.hint')}
          initialName={user.name ?? ''}
          isOptional
          onSave={(name) => updateProfile({ profileUpdate: { name: name || null } })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
