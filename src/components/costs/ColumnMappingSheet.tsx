import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '@/components/common/Button';
import { Grid } from '@/components/common/Grid';
import { SelectField } from '@/components/common/SelectField';
import { Sheet } from '@/components/common/Sheet';
import type { ColumnMapping } from '@/hooks/useCostImport';
import { useZodForm } from '@/hooks/useZodForm';
import type { ImportField, ProductImportPreview } from '@/lib/api/generated';
import { i18n } from '@/locales';

const VALUE_FIELDS = [
  'unit_cost',
  'supplier',
  'case_size',
  'production_days',
  'lead_days',
  'min_price',
  'max_price',
] as const;
const FIELDS: ImportField[] = ['sku', ...VALUE_FIELDS, 'currency', 'marketplace'];

const schema = z.record(z.string(), z.string().nullable()).superRefine((headers, context) => {
  const addIssue = (field: string, problem: 'required' | 'duplicate') =>
    context.addIssue({
      code: 'custom',
      path: [field],
      message: i18n.t(`costs:mapping.${problem}`),
    });
  if (!headers.sku) addIssue('sku', 'required');
  if (!VALUE_FIELDS.some((field) => headers[field])) addIssue('unit_cost', 'required');
  const selected = FIELDS.map((field) => headers[field]);
  FIELDS.forEach((field, index) => {
    if (headers[field] && selected.indexOf(headers[field]) < index) addIssue(field, 'duplicate');
  });
});

type Props = {
  preview: ProductImportPreview;
  onSubmit: (mapping: ColumnMapping) => void;
  onClose: () => void;
};

export function ColumnMappingSheet({ preview, onSubmit, onClose }: Props) {
  const { t } = useTranslation('costs');
  const getHeader = (field: ImportField) =>
    preview.columns.find((column) => column.field === field)?.header ?? null;
  const { control, handleSubmit } = useZodForm(
    schema,
    Object.fromEntries(FIELDS.map((field) => [field, getHeader(field)])),
  );
  const options = [
    { value: null, label: t('mapping.unused') },
    ...preview.headers.map((header) => ({ value: header, label: header })),
  ];

  const submitForm = handleSubmit((headers) => {
    onClose();
    onSubmit(Object.fromEntries(Object.entries(headers).filter(([, header]) => header)));
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('mapping.title')}
      subtitle={t('mapping.subtitle')}
      footer={<Button label={t('mapping.submit')} onPress={submitForm} />}
    >
      <Grid minItemWidth={130} maxColumns={2} gap="md">
        {FIELDS.map((field) => (
          <SelectField
            key={field}
            control={control}
            name={field}
            label={t(`fields.${field}`)}
            options={options}
          />
        ))}
      </Grid>
    </Sheet>
  );
}
