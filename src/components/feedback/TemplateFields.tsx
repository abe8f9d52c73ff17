import { useIsWide } from '@/hooks/useIsWide';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { useCanEdit } from '@/hooks/useAccess';
import type { CampaignForm } from '@/lib/feedback/campaignForm';
import {
  countCharacters,
  formatPlaceholder,
  insertPlaceholder,
  MAX_LENGTHS,
  PLACEHOLDER_NAMES,
  type PlaceholderName,
  type TextSelection,
} from '@/lib/feedback/template';
import { formatInteger } from '@/lib/format/numbers';

const FIELD_NAMES = ['subject', 'body'] as const;

type FieldName = (typeof FIELD_NAMES)[number];

export function TemplateFields({ form: { control, setValue } }: { form: CampaignForm }) {
  const { t } = useTranslation('feedback');
  const isWide = useIsWide();
  const disabled = !useCanEdit();
  const [method, subject, body] = useWatch({ control, name: ['method', 'subject', 'body'] });
  const texts = { subject, body };
  const focusedName = useRef<FieldName>('body');
  const selections = useRef<Partial<Record<FieldName, TextSelection>>>({});
  const hasOrderId = (subject + body).includes(formatPlaceholder('order_id'));

  const addPlaceholder = (placeholderName: PlaceholderName) => {
    const name = focusedName.current;
    const { text, cursorIndex } = insertPlaceholder(
      texts[name],
      placeholderName,
      selections.current[name],
    );
    selections.current[name] = { start: cursorIndex, end: cursorIndex };
    setValue(name, text, { shouldDirty: true, shouldValidate: true });
  };

  return (
    <Card title={t('editor.template')}>
      {method === 'amazon_request' && <Banner tone="info" message={t('editor.templateUnused')} />}
      {FIELD_NAMES.map((name) => {
        const length = countCharacters(texts[name]);
        return (
          <Stack key={name} gap="xs">
            <TextField
              control={control}
              name={name}
              label={t(`editor.${name}`)}
              multiline={name === 'body'}
              style={name === 'body' && (isWide ? styles.wideBody : styles.body)}
              disabled={disabled}
              onFocus={() => {
                focusedName.current = name;
              }}
              onSelectionChange={({ nativeEvent }) => {
                selections.current[name] = nativeEvent.selection;
              }}
            />
            <AppText
              variant="caption"
              align="right"
              color={length > MAX_LENGTHS[name] ? 'negative' : 'secondary'}
            >
              {t('editor.characterCount', {
                length: formatInteger(length),
                max: formatInteger(MAX_LENGTHS[name]),
              })}
            </AppText>
          </Stack>
        );
      })}
      <AppText variant="label" weight="medium">
        {t('editor.insertHint')}
      </AppText>
      <Row wrap>
        {PLACEHOLDER_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`editor.placeholders.${name}`)}
            disabled={disabled}
            onPress={() => addPlaceholder(name)}
          />
        ))}
      </Row>
      {!hasOrderId && <Banner message={t('editor.missingOrderId')} />}
      <AppText variant="caption" color="secondary">
        {t('editor.rules')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 180 }, wideBody: { minHeight: 260 } });
