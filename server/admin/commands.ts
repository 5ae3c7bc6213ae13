import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { emailSchema } from '../../contracts/auth';
import { paidPlanSchema } from '../../contracts/purchases';
import { describeAccount } from '../account/plan';
import type { User } from '../account/repository';
import { getPeriodEnd, grantPlan, revokeGrant } from '../purchases/grants';
import type { Repositories } from '../repositories';

export const USAGE = `Usage: node admin.js COMMAND

  show EMAIL                 Print an account
  grant EMAIL PLAN [DAYS]    Grant monthly, yearly or lifetime, for one period or for DAYS days
  revoke EMAIL               End a granted plan
  reports [COUNT]            Print the latest reported AI answers (default 50)

DATABASE_URL selects the database.`;

/** Resolves to the objects to print. */
type Command = (repositories: Repositories, now: number) => Promise<object[]>;

const countSchema = z.coerce.number().int().min(1).max(36_500).optional();

function parseArgument<Value>(name: string, schema: z.ZodType<Value>, text: string | undefined): Value {
  const result = schema.safeParse(text);
  if (!result.success) {
    throw new Error(`${name}: ${text === undefined ? 'required' : result.error.issues[0]?.message}`);
  }
  return result.data;
}

async function getUser(repositories: Repositories, email: string): Promise<User> {
  const user = await repositories.users.findUserByEmail(email);
  if (!user) {
    throw new Error(`No account has the address ${email}.`);
  }
  return user;
}

/** Returns a command that applies `change` to the account of `emailArgument` and prints the account. */
function createAccountCommand(
  emailArgument: string | undefined,
  change?: (repositories: Repositories, email: string, now: number) => Promise<void>,
): Command {
  const email = parseArgument('EMAIL', emailSchema, emailArgument);
  return async (repositories, now) => {
    await change?.(repositories, email, now);
    return [describeAccount(await getUser(repositories, email), now)];
  };
}

function parseGrantCommand([emailArgument, planArgument, daysArgument]: string[]): Command {
  const plan = parseArgument('PLAN', paidPlanSchema, planArgument);
  const dayCount = parseArgument('DAYS', countSchema, daysArgument);
  if (plan === 'lifetime' && dayCount) {
    throw new Error('DAYS: not allowed with the lifetime plan');
  }
  return createAccountCommand(emailArgument, async (repositories, email, now) => {
    const user = await repositories.users.ensureUser(email, now);
    await grantPlan(
      repositories,
      user.id,
      plan,
      dayCount ? now + dayCount * millisecondsInDay : getPeriodEnd(plan, now),
    );
  });
}

export function parseCommand([name, ...operands]: string[]): Command {
  if (name === 'grant' && operands.length <= 3) {
    return parseGrantCommand(operands);
  }
  if (name === 'show' && operands.length <= 1) {
    return createAccountCommand(operands[0]);
  }
  if (name === 'revoke' && operands.length <= 1) {
    return createAccountCommand(operands[0], async (repositories, email, now) => {
      const user = await getUser(repositories, email);
      if (!(await revokeGrant(repositories, user.id, now))) {
        throw new Error(`${email} has no granted plan. A purchase is revoked by refunding it in the Play Console.`);
      }
    });
  }
  if (name === 'reports' && operands.length <= 1) {
    const count = parseArgument('COUNT', countSchema, operands[0]) ?? 50;
    return repositories => repositories.reports.listReports(count);
  }
  throw new Error(USAGE);
}
