import { millisecondsInDay } from 'date-fns/constants';
import { ACCOUNT_STARTUP_DELAY_MS } from '../../src/store/account';
import { endSession } from '../../src/store/account/sagas';
import { selectAccount, selectIsPremium, selectIsSignedIn, selectPlan } from '../../src/store/account/slice';
import { runBackup } from '../../src/store/backup/sagas';
import { selectRemainingTurnCount } from '../../src/store/cloud/slice';
import { appResumed } from '../../src/store/device/slice';
import { buyPlan, restorePurchases } from '../../src/store/purchases/sagas';
import { selectUnfinishedStatus } from '../../src/store/purchases/slice';
import { ApiClient, generateEmail } from '../server/apiClient';
import { waitUntil } from '../support/testApp';
import { addMessages, failRequests, readHistory, setUpCloud } from './harness';

const cloud = setUpCloud();
let email, app;

beforeEach(async () => {
  email = generateEmail();
  app = await cloud.startManualPhone(email);
});

const purchasePlan = plan => app.runSaga(buyPlan, app.phone.purchases, plan);
const getRemainingTurnCount = () => app.select(selectRemainingTurnCount, app.phone.clock.getNow());

test('a phone that is not signed in sends no request on its own', async () => {
  const phone = await cloud.startPhone();
  await cloud.advanceTime(millisecondsInDay);
  await phone.dispatch(appResumed());
  expect(phone.listCalls('network.fetch')).toEqual([]);
});

test('the token is only in the token store, and signing out revokes it and keeps local data', async () => {
  await addMessages(app, null, 'One');
  await purchasePlan('yearly');
  const token = await app.phone.tokenStore.getToken();
  expect([...app.phone.device.disk].filter(([, value]) => value.includes(token)).map(([key]) => key)).toEqual([
    'state/sessionToken',
  ]);
  expect(getRemainingTurnCount()).toBeNull();

  await app.runSaga(endSession, 'signOut');
  expect(await new ApiClient(cloud.url, token).getAccount()).toMatchObject({ code: 'unauthorized' });
  expect(getRemainingTurnCount()).toBe(20);
  expect(await readHistory(app)).toEqual({ One: ['One'] });
});

test('a phone is signed out once another has deleted the account', async () => {
  await (await cloud.startManualPhone(email)).runSaga(endSession, 'deleteAccount');
  await app.runSaga(runBackup, 'manual');
  expect(app.select(selectIsSignedIn)).toBe(false);
});

test('a plan change replaces the subscription, and an owned plan is not bought again', async () => {
  await purchasePlan('monthly');
  const [replacedToken] = app.phone.purchases.purchaseTokens.get();
  await purchasePlan('yearly');
  expect(await purchasePlan('yearly')).toBe('active');
  const { userId: accountId, plan } = app.select(selectAccount);
  expect(plan).toBe('yearly');
  expect(app.listCalls('purchases.buyProduct')).toEqual([
    { productId: 'premium_monthly', accountId },
    { productId: 'premium_yearly', accountId, replacedToken },
  ]);
});

test('nothing is bought when the user cancels or the server is unreachable', async () => {
  app.phone.purchases.paymentResult.set('cancelled');
  expect(await purchasePlan('monthly')).toBe('cancelled');
  failRequests(app, /account/);
  await expect(purchasePlan('monthly')).rejects.toThrow('Network request failed');
  expect(app.listCalls('purchases.buyProduct')).toHaveLength(1);
  expect(app.select(selectPlan)).toBe('free');
});

test('a pending payment grants the plan when it completes', async () => {
  app.phone.purchases.paymentResult.set('pending');
  expect(await purchasePlan('lifetime')).toBe('pending');
  expect(app.select(selectPlan)).toBe('free');
  await app.phone.purchases.updateLatestPurchase({ state: 'active' });
  await waitUntil(() => app.select(selectUnfinishedStatus) === null);
  expect(app.select(selectPlan)).toBe('lifetime');
});

test('a failed verification is retried', async () => {
  failRequests(app, /purchases/, count => count === 1);
  expect(await purchasePlan('monthly')).toBe('unverified');
  await waitUntil(() => app.select(selectUnfinishedStatus) === null);
  expect(app.select(selectPlan)).toBe('monthly');
});

test('a purchase is verified at the next start if the process ended before it was', async () => {
  app.runtime.stopSagas();
  await cloud.advanceTime();
  const { purchaseToken } = await app.phone.purchases.buyProduct('premium_yearly', {
    accountId: app.select(selectAccount).userId,
  });
  app = await cloud.restartPhone(app);
  await cloud.advanceTime(ACCOUNT_STARTUP_DELAY_MS);
  await waitUntil(() => app.select(selectPlan) === 'yearly');
  expect(cloud.play.purchases.get(purchaseToken).isAcknowledged).toBe(true);
});

test("another account's purchase is neither restored nor replaced", async () => {
  await purchasePlan('monthly');
  await app.runSaga(endSession, 'signOut');
  await cloud.signIn(app, generateEmail());
  expect(await app.runSaga(restorePurchases, app.phone.purchases)).toBe('otherAccount');
  expect(await purchasePlan('yearly')).toBe('otherAccount');
  expect(app.select(selectPlan)).toBe('free');
});

test('a renewal is noticed when the stored plan has expired', async () => {
  await purchasePlan('monthly');
  await cloud.advanceTime(32 * millisecondsInDay);
  const client = new ApiClient(cloud.url, await app.phone.tokenStore.getToken());
  await client.call('verifyPurchase', (await app.phone.purchases.restorePurchases())[0]);
  expect(getRemainingTurnCount()).toBe(20);
  await app.dispatch(appResumed());
  await waitUntil(() => app.select(selectIsPremium, app.phone.clock.getNow()));
});
