import { randomUUID } from 'node:crypto';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { PRODUCT_IDS } from '../../contracts/purchases';
import { parseCommand } from '../../server/admin/commands';
import { describeBackends } from './harness';

describeBackends(context => {
  let phone;
  beforeEach(async () => {
    context.play.failures.clear();
    phone = await context.signIn();
  });

  const addDays = dayCount => context.now + dayCount * millisecondsInDay;
  const getPlan = async () => (await phone.getAccount()).plan;
  const verifyPurchase = ({ productId, purchaseToken }, client = phone) =>
    client.call('verifyPurchase', { productId, purchaseToken });
  const runCommand = async (...commandLine) =>
    parseCommand(commandLine)(context.dependencies.repositories, context.now);

  /** Returns the mock's own object, so that a test can change the purchase in Google Play. */
  function addPurchase(plan, overrides = {}) {
    const purchaseToken = `${randomUUID()}.token`;
    const purchase = {
      purchaseToken,
      productId: PRODUCT_IDS[plan],
      state: 'active',
      expiresAt: addDays(30),
      ...overrides,
    };
    context.play.purchases.set(purchaseToken, purchase);
    return purchase;
  }

  test.each(['monthly', 'yearly', 'lifetime'])('grants and acknowledges the %s plan, idempotently', async plan => {
    const purchase = addPurchase(plan);
    const account = { plan, planExpiresAt: plan === 'lifetime' ? null : addDays(30), remainingTurnCount: null };
    expect(await verifyPurchase(purchase)).toMatchObject({ status: 'active', account });
    expect(purchase.isAcknowledged).toBe(true);
    expect(await verifyPurchase(purchase)).toMatchObject({ status: 'active', account });
  });

  test.each([
    ['monthly', 'grace', 'active', 'monthly'],
    ['monthly', 'canceled', 'active', 'monthly'],
    ['monthly', 'onHold', 'inactive', 'free'],
    ['monthly', 'paused', 'inactive', 'free'],
    ['monthly', 'expired', 'inactive', 'free'],
    ['monthly', 'pendingCanceled', 'inactive', 'free'],
    ['lifetime', 'canceled', 'inactive', 'free'],
  ])('a %s purchase in state %s is %s', async (plan, state, status, expectedPlan) => {
    expect(await verifyPurchase(addPurchase(plan, { state }))).toMatchObject({
      status,
      account: { plan: expectedPlan },
    });
  });

  test('takes the product from Google Play, not from the request', async () => {
    await verifyPurchase({ ...addPurchase('monthly'), productId: PRODUCT_IDS.yearly });
    for (const purchase of [
      { ...addPurchase('monthly'), productId: PRODUCT_IDS.lifetime },
      { productId: PRODUCT_IDS.yearly, purchaseToken: 'unknown' },
      addPurchase('monthly', { productId: 'another_product' }),
    ]) {
      expect(await verifyPurchase(purchase)).toMatchObject({ code: 'invalid_purchase' });
    }
    expect(await verifyPurchase({ productId: 'a', purchaseToken: '..' })).toMatchObject({ code: 'invalid_request' });
    expect(await getPlan()).toBe('monthly');
  });

  test.each(['monthly', 'lifetime'])('a pending %s purchase is granted and acknowledged once paid', async plan => {
    const purchase = addPurchase(plan, { state: 'pending' });
    expect(await verifyPurchase(purchase)).toMatchObject({
      status: 'pending',
      account: { plan: 'free', planExpiresAt: null },
    });
    expect(purchase.isAcknowledged).toBeUndefined();
    purchase.state = 'active';
    await context.runJobsAfter(millisecondsInHour);
    expect(await getPlan()).toBe(plan);
    expect(purchase.isAcknowledged).toBe(true);
  });

  test('follows renewal, grace period, hold, recovery and expiry', async () => {
    const purchase = addPurchase('monthly');
    await verifyPurchase(purchase);
    for (const [elapsedDayCount, state, remainingDayCount, expectedPlan] of [
      [30, 'active', 30, 'monthly'],
      [30, 'grace', 3, 'monthly'],
      [3, 'onHold', 0, 'free'],
      [5, 'active', 30, 'monthly'],
      [30, 'expired', 0, 'free'],
    ]) {
      Object.assign(purchase, { state, expiresAt: addDays(elapsedDayCount + remainingDayCount) });
      await context.runJobsAfter(elapsedDayCount * millisecondsInDay);
      expect(await phone.getAccount()).toMatchObject({ plan: expectedPlan, planExpiresAt: purchase.expiresAt });
    }
  });

  test('a refunded lifetime purchase is revoked and cannot be restored', async () => {
    // These fill the first page of voided purchases.
    addPurchase('lifetime', { isVoided: true });
    addPurchase('lifetime', { isVoided: true });
    const purchase = addPurchase('lifetime');
    await verifyPurchase(purchase);
    purchase.isVoided = true;
    await context.runJobsAfter(millisecondsInHour);
    expect(await verifyPurchase(purchase)).toMatchObject({
      status: 'inactive',
      account: { plan: 'free', planExpiresAt: context.now },
    });
  });

  test.each([
    ['expired', 'free'],
    ['active', 'yearly'],
  ])('a subscription with a refunded order in state %s leaves plan %s', async (state, expectedPlan) => {
    const purchase = addPurchase('yearly');
    await verifyPurchase(purchase);
    Object.assign(purchase, { isVoided: true, state });
    await context.runJobsAfter(millisecondsInHour);
    expect(await getPlan()).toBe(expectedPlan);
  });

  test('a plan change revokes the replaced subscription only once it is paid', async () => {
    const previous = addPurchase('yearly', { expiresAt: addDays(300) });
    const next = addPurchase('monthly', { replacedToken: previous.purchaseToken });
    await verifyPurchase(previous);
    for (const [state, plan] of [
      ['pending', 'yearly'],
      ['pendingCanceled', 'yearly'],
      ['active', 'monthly'],
    ]) {
      next.state = state;
      expect(await verifyPurchase(next)).toMatchObject({ account: { plan } });
    }
    expect(await verifyPurchase(previous)).toMatchObject({ status: 'inactive', account: { plan: 'monthly' } });
  });

  test('a token belongs to one account, even when claimed concurrently', async () => {
    const purchase = addPurchase('lifetime');
    const clients = [phone, await context.signIn(), await context.signIn()];
    const responses = await Promise.all(clients.map(client => verifyPurchase(purchase, client)));
    expect(responses.map(response => response.status ?? response.code).sort()).toEqual([
      'active',
      'purchase_owned',
      'purchase_owned',
    ]);
  });

  test('a purchase made for an account can be claimed by another only after that account is deleted', async () => {
    const purchase = addPurchase('lifetime', { accountId: (await phone.getAccount()).userId });
    const other = await context.signIn();
    expect(await verifyPurchase(purchase, other)).toMatchObject({ code: 'purchase_owned' });
    await verifyPurchase(purchase);
    await phone.call('deleteAccount');
    expect(await verifyPurchase(purchase, other)).toMatchObject({ status: 'active' });
  });

  test('retries a failed acknowledgement', async () => {
    const purchase = addPurchase('lifetime');
    context.play.failures.set('POST', 503);
    expect(await verifyPurchase(purchase)).toMatchObject({ status: 'active' });
    expect(purchase.isAcknowledged).toBeUndefined();
    context.play.failures.clear();
    await context.runJobsAfter(millisecondsInHour);
    expect(purchase.isAcknowledged).toBe(true);
  });

  test.each([403, 500])('status %d from Google Play grants nothing and revokes nothing', async status => {
    await verifyPurchase(addPurchase('monthly'));
    context.play.failures.set('GET', status);
    expect(await verifyPurchase(addPurchase('lifetime'))).toMatchObject({ code: 'store_unavailable' });
    await context.runJobsAfter(2 * millisecondsInDay);
    expect(await getPlan()).toBe('monthly');
  });

  test('the operator grants and revokes a plan without affecting a purchase', async () => {
    const { email } = await phone.getAccount();
    await verifyPurchase(addPurchase('monthly'));
    await runCommand('grant', email.toUpperCase(), 'lifetime');
    expect(await getPlan()).toBe('lifetime');
    expect(await runCommand('revoke', email)).toMatchObject([{ plan: 'monthly' }]);
    await expect(runCommand('revoke', email)).rejects.toThrow('has no granted plan');
  });

  test('a grant can precede the first sign-in', async () => {
    await runCommand('grant', 'new@example.com', 'yearly', '10');
    const account = await (await context.signIn('new@example.com')).getAccount();
    expect(account).toMatchObject({ plan: 'yearly', planExpiresAt: addDays(10) });
  });

  test.each([
    [['grant', 'a@example.com', 'weekly'], 'PLAN: '],
    [['grant', 'a@example.com', 'monthly', '-1'], 'DAYS: '],
    [['grant', 'a@example.com', 'lifetime', '5'], 'DAYS: not allowed'],
    [['show'], 'EMAIL: required'],
    [['show', 'nobody@example.com'], 'No account'],
    [['delete'], 'Usage: '],
  ])('admin command %j fails with "%s"', async (commandLine, expectedMessage) => {
    await expect(runCommand(...commandLine)).rejects.toThrow(expectedMessage);
  });
});
