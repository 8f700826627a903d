import { accountRows, partingRows } from './accounts';
import { callRows } from './calls';
import { coinRows } from './coins';
import { groupRows } from './groups';
import { supportRows } from './support';

export const ROWS = [accountRows, groupRows, callRows, coinRows, supportRows, partingRows].flat();
