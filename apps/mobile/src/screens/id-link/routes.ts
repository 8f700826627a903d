import { IdLinkScreen } from './IdLinkScreen';
import { MyIdScreen } from './MyIdScreen';

export const idLinkRoutes = { MyId: MyIdScreen, IdLink: IdLinkScreen };
