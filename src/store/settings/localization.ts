import { createSelector } from '@reduxjs/toolkit';
import type { FlatNamespace, TFunction } from 'i18next';
import { select, type SagaGenerator } from 'typed-redux-saga';
import { i18n } from '../../i18n';
import { createFormatter, type Formatter } from '../../i18n/formatter';
import type { ParseContext } from '../../nlu/types';
import { selectDeviceLocale, selectTimeZone } from '../device/slice';
import { getServices } from '../effects';
import { selectLanguage } from './slice';

export const selectFormatter = createSelector([selectLanguage, selectDeviceLocale, selectTimeZone], createFormatter);

export function* getTranslator<Namespace extends FlatNamespace>(
  namespace: Namespace,
): SagaGenerator<TFunction<Namespace>> {
  return i18n.getFixedT(yield* select(selectLanguage), namespace);
}

export function* getFormatter(): SagaGenerator<Formatter> {
  return yield* select(selectFormatter);
}

export function* getParseContext(): SagaGenerator<ParseContext> {
  const { clock } = yield* getServices();
  const { region } = yield* select(selectDeviceLocale);
  return { language: yield* select(selectLanguage), region, now: clock.getNow() };
}
