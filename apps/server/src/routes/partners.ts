import type { partnerEndpoints } from '@moving-quotes/core';
import { listPartners } from '../services/partners/directory';
import { updateOffering } from '../services/verification/applications';
import { getProfile } from '../services/verification/profiles';
import { getPublicProfile } from '../services/partners/public-profile';
import { reinstatePartner, suspendPartner } from '../services/verification/suspension';
import type { HandlersOf } from './handler';

export const partnerHandlers: HandlersOf<typeof partnerEndpoints> = {
  updateOffering: ({ context, caller, body }) =>
    context.transaction((tx) => updateOffering(tx, caller.id, body)),
  getPartner: ({ context, id }) => getPublicProfile(context, id),
  listPartners: ({ context, query }) => listPartners(context, query),
  getPartnerProfile: ({ context, id }) => getProfile(context, id),
  suspendPartner: ({ context, caller, id, body }) =>
    context.transaction((tx) =>
      suspendPartner(tx, { ...body, partnerId: id, operatorId: caller.id }),
    ),
  reinstatePartner: ({ context, caller, id, body }) =>
    context.transaction((tx) =>
      reinstatePartner(tx, { ...body, partnerId: id, operatorId: caller.id }),
    ),
};
