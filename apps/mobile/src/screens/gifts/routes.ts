import { BagClaimsScreen } from './BagClaimsScreen';
import { RecipientScreen } from './picker/RecipientScreen';

export const giftRoutes = { BagClaims: BagClaimsScreen, GiftRecipient: RecipientScreen };
