import { CoinShopScreen } from './CoinShopScreen';
import { MembershipScreen } from './MembershipScreen';

export const shopRoutes = { Membership: MembershipScreen, CoinShop: CoinShopScreen };
