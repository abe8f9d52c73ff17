import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import type { FeedbackCampaignDetail } from '@/lib/api/generated';
import { formatInteger } from '@/lib/format/numbers';
import { createIntegerSchema, createTextSchema } from '@/lib/forms/schemas';
import { i18n } from '@/locales';

import { countCharacters, findUnknownPlaceholders, MAX_LENGTHS } from './template';

export const FEEDBACK_METHODS = ['amazon_request', 'custom_email'] as const;
const DEFAULT_DELAY_DAYS = 7;

function findTemplateError(text: string, maxLength: number): string | null {
  if (text === '') return i18n.t('common:validation.required');
  if (countCharacters(text) > maxLength) {
    return i18n.t('common:validation.maxLength', { max: formatInteger(maxLength) });
  }
  const names = findUnknownPlaceholders(text);
  if (names.length === 0) return null;
  return i18n.t('feedback:editor.unknownPlaceholder', {
    count: names.length,
    names: names.join(', '),
  });
}

function createTemplateSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const message = findTemplateError(text, maxLength);
      if (message !== null) context.addIssue({ code: 'custom', message });
    });
}

export const campaignSchema = z
  .object({
    name: createTextSchema({ maxLength: 120 }),
    delay_days: createIntegerSchema({ min: 5, max: 29 }),
    skips_refunded: z.boolean(),
    method: z.enum(FEEDBACK_METHODS),
    is_sender_approved: z.boolean(),
    subject: createTemplateSchema(MAX_LENGTHS.subject),
    body: createTemplateSchema(MAX_LENGTHS.body),
  })
  .refine(
    (values) => values.method === 'amazon_request' || values.is_sender_approved,
    () => ({
      path: ['is_sender_approved'],
      message: i18n.t('feedback:errorCodes.sender_not_approved'),
    }),
  );

type CampaignFields = z.input<typeof campaignSchema>;

export type CampaignForm = UseFormReturn<CampaignFields, unknown, z.output<typeof campaignSchema>>;

/** The field values of `campaign`, or of a new campaign when it is undefined. */
export function getCampaignFields(campaign?: FeedbackCampaignDetail): CampaignFields {
  return {
    name: campaign?.name ?? i18n.t('feedback:editor.defaultName'),
    delay_days: String(campaign?.delay_days ?? DEFAULT_DELAY_DAYS),
    skips_refunded: campaign?.skips_refunded ?? true,
    method: campaign?.method ?? 'amazon_request',
    is_sender_approved: campaign?.is_sender_approved ?? false,
    subject: campaign?.subject ?? i18n.t('feedback:editor.defaultSubject'),
    body: campaign?.body ?? i18n.t('feedback:editor.defaultBody'),
  };
}
