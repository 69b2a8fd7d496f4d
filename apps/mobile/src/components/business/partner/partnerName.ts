import type { PartnerSummary } from '@moving-quotes/core';
import type { TFunction } from 'i18next';

export function partnerName({ former, businessName }: PartnerSummary, t: TFunction): string {
  return former ? t('terms.formerUser') : businessName;
}
