import { CoinHistoryScreen, GiftsReceivedScreen } from './StatementScreen';

export const walletRoutes = { CoinHistory: CoinHistoryScreen, GiftsReceived: GiftsReceivedScreen };
