import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import type { Account } from '../../../contracts/account';
import type { ReportRequest } from '../../../contracts/ai';
import type { SessionChange } from '../../../contracts/auth';
import { accountUsed, backupSettingsBinding } from '../backup/slice';
import { quotaBinding } from '../cloud/slice';
import { getServices } from '../effects';
import { loadPersisted } from '../persistence/sagas';
import { selectLanguage } from '../settings/slice';
import { hasErrorCode, requestEndpoint } from './requests';
import { accountBinding, accountReceived, codeSent, selectAccount, sessionChanged } from './slice';

export function* storeAccount(account: Account): SagaGenerator<void> {
  yield* loadPersisted(accountBinding, quotaBinding, backupSettingsBinding);
  const previousAccount = yield* select(selectAccount);
  if (account.email !== null) yield* put(accountUsed(account.userId));
  yield* put(accountReceived(account));
  if (account.userId !== previousAccount?.userId) yield* put(sessionChanged());
}

export function* refreshAccount(): SagaGenerator<void> {
  yield* loadPersisted(accountBinding);
  const before = yield* select(selectAccount);
  const account = yield* requestEndpoint('getAccount');
  const after = yield* select(selectAccount);
  // A sign-in or a purchase that finished during the request has stored a newer account.
  if (after?.userId === before?.userId && after?.plan === before?.plan) yield* storeAccount(account);
}

function* replaceSession({ token, account }: SessionChange): SagaGenerator<void> {
  const { tokenStore } = yield* getServices();
  yield* call(tokenStore.setToken, token);
  yield* storeAccount(account);
}

export function* requestSignInCode(email: string): SagaGenerator<void> {
  yield* requestEndpoint('requestCode', { email, language: yield* select(selectLanguage) });
  yield* put(codeSent(email));
}

export function* signIn(email: string, code: string): SagaGenerator<void> {
  yield* replaceSession(yield* requestEndpoint('signIn', { email, code }));
}

/** Continues anonymously. The data on the phone is not changed. */
export function* endSession(endpoint: 'signOut' | 'deleteAccount'): SagaGenerator<void> {
  try {
    yield* replaceSession(yield* requestEndpoint(endpoint));
  } catch (error) {
    // The session has ended already: the response to an earlier attempt was lost, or another phone deleted the account.
    if (!hasErrorCode(error, 'sign_in_required')) throw error;
    yield* refreshAccount();
  }
}

export function* reportAnswer(answer: string, reason: ReportRequest['reason']): SagaGenerator<void> {
  yield* requestEndpoint('reportAnswer', { answer, reason, language: yield* select(selectLanguage) });
}
