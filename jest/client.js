import { clientOn, sendTo } from '../server/test/setup/client.js';

export const clientAt = (origin, accessToken) => clientOn(sendTo(origin), accessToken);
