import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Grid } from '@/components/common/Grid';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Stack } from '@/components/common/Stack';
import { formatDateTime } from '@/lib/dates/format';
import type { Resolution } from '@/store/editQueue/conflicts/resolveConflicts';
import type { FieldConflict, QueuedEdit } from '@/store/editQueue/types';

const MIN_COLUMN_WIDTH = 120;
/** A longer value, such as a template, gets the full width. */
const MAX_COLUMN_CHARACTER_COUNT = 40;

/** A strategy assignment can have thousands of conflicts. */
const MAX_SHOWN_CONFLICT_COUNT = 10;

function ComparedValue({ label, text, isLong }: { label: string; text: string; isLong: boolean }) {
  return (
    <Stack gap="none" accessible>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <AppText variant={isLong ? 'label' : 'subheading'} weight={isLong ? 'regular' : 'semibold'}>
        {text}
      </AppText>
    </Stack>
  );
}

type Props = {
  edit: QueuedEdit;
  conflicts: FieldConflict[];
  onResolve: (resolution: Resolution) => void;
};

/** Shows the edited and the server's value of each conflicting field, and asks which to keep. */
export function ConflictCard({ edit: { description, createdAt }, conflicts, onResolve }: Props) {
  const { t } = useTranslation('offline', { keyPrefix: 'conflict' });
  const serverSide = conflicts.every(({ isServerValueNewer }) => isServerValueNewer)
    ? 'newer'
    : 'saved';
  const hiddenCount = conflicts.length - MAX_SHOWN_CONFLICT_COUNT;

  function renderConflict({ key, label, editedText, serverText }: FieldConflict) {
    const isLong = Math.max(editedText.length, serverText.length) > MAX_COLUMN_CHARACTER_COUNT;
    return (
      <Stack key={key} gap="sm">
        <Divider />
        <AppText variant="label" weight="semibold">
          {label}
        </AppText>
        <Grid minItemWidth={MIN_COLUMN_WIDTH} maxColumns={isLong ? 1 : 2}>
          <ComparedValue label={t('mine')} text={editedText} isLong={isLong} />
          <ComparedValue label={t(serverSide)} text={serverText} isLong={isLong} />
        </Grid>
      </Stack>
    );
  }

  function renderButton(action: string, resolution: Resolution) {
    return (
      <Button
        variant="secondary"
        size="small"
        label={action}
        accessibilityLabel={t('choice', { action, description })}
        onPress={() => onResolve(resolution)}
      />
    );
  }

  return (
    <Card>
      <ListRow
        leading={<IconTile icon="alert-circle-outline" tone="warning" />}
        title={description}
        titleLines={4}
        subtitle={formatDateTime(createdAt)}
      />
      {conflicts.slice(0, MAX_SHOWN_CONFLICT_COUNT).map(renderConflict)}
      {hiddenCount > 0 && (
        <AppText color="secondary">{t('hidden', { count: hiddenCount })}</AppText>
      )}
      <Grid minItemWidth={MIN_COLUMN_WIDTH}>
        {renderButton(t('keep.mine'), 'keepEditedValues')}
        {renderButton(t(`keep.${serverSide}`), 'keepServerValues')}
      </Grid>
    </Card>
  );
}
