import { account } from './account';
import { backup } from './backup';
import { plans } from './plans';
import { report } from './report';

export const premiumNamespaces = { account, backup, plans, report };
