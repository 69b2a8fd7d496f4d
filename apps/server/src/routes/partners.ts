import type { partnerEndpoints } from '@moving-quotes/core';
import { listPartners } from '../services/partners/directory';
import { getPublicProfile } from '../services/partners/public-profile';
import { updateOffering } from '../services/verification/applications';
import { getPartnerDetail } from '../services/verification/profiles';
import { listRechecks, recheckPartner } from '../services/verification/rechecks';
import {
  reinstatePartner,
  revokePartner,
  suspendPartner,
} from '../services/verification/suspension';
import type { HandlersOf } from './handler';

export const partnerHandlers: HandlersOf<typeof partnerEndpoints> = {
  updateOffering: ({ context, caller, body }) =>
    context.transaction((tx) => updateOffering(tx, caller.id, body)),
  getPartner: ({ context, id }) => getPublicProfile(context, id),
  listPartners: ({ context, query }) => listPartners(context, query),
  getPartnerProfile: ({ context, id }) => getPartnerDetail(context, id),
  suspendPartner: ({ context, caller, id, body }) =>
    context.transaction((tx) =>
      suspendPartner(tx, { ...body, partnerId: id, operatorId: caller.id }),
    ),
  reinstatePartner: ({ context, caller, id, body }) =>
    context.transaction((tx) =>
      reinstatePartner(tx, { ...body, partnerId: id, operatorId: caller.id }),
    ),
  revokePartner: ({ context, caller, id, body }) =>
    context.transaction((tx) =>
      revokePartner(tx, { ...body, partnerId: id, operatorId: caller.id }),
    ),
  listRechecks: ({ context, query }) => listRechecks(context, query.cursor),
  recheckPartner: ({ context, caller, id }) =>
    context.transaction((tx) => recheckPartner(tx, { partnerId: id, operatorId: caller.id })),
};
