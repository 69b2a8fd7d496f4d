import type { LegalInfo } from '@moving-quotes/core';
import type { Settings } from '../../settings';

export function legalInfo(settings: Settings): LegalInfo {
  return {
    business: {
      name: settings.BUSINESS_NAME,
      representative: settings.BUSINESS_REPRESENTATIVE,
      registrationNumber: settings.BUSINESS_REG_NO,
      mailOrderNumber: settings.BUSINESS_MAIL_ORDER_NO,
      address: settings.BUSINESS_ADDRESS,
      phone: settings.BUSINESS_PHONE,
      email: settings.BUSINESS_EMAIL,
      privacyOfficer: settings.PRIVACY_OFFICER,
    },
    termsUrl: settings.TERMS_URL,
    privacyUrl: settings.PRIVACY_URL,
  };
}
