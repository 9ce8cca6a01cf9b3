import { clientOn, sendTo } from '../client.js';

export const clientAt = (origin, accessToken) => clientOn(sendTo(origin), accessToken);
