import { MEMBER_CAP } from '@waxwing/shared/groups/limits';
import { LOOPBACK } from '../loopback';
import { readPort } from '../port';
import { crowdOrder, orderCrowd } from './order';

const [link, size] = process.argv.slice(2);
const order = crowdOrder.safeParse({ link, size: size?.replace(/[,_ ]/g, '') }).data;
if (!order) {
  console.error(`Usage: npm run dev:fill -- INVITE_LINK SIZE, with a size of 2 to ${MEMBER_CAP}`);
  process.exit(2);
}

try {
  console.log(await orderCrowd(`http://${LOOPBACK}:${readPort()}`, order));
} catch (error) {
  console.error(
    error instanceof TypeError ? 'Start `npm run dev` first.' : (error as Error).message,
  );
  process.exit(1);
}
