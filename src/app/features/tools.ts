import { calculatorHistoryBinding, calculatorSlice } from '../../store/calculator/slice';
import { listsBinding, listsSlice } from '../../store/lists/slice';
import { notesBinding, notesSlice } from '../../store/notes/slice';
import { ratesBinding, ratesSlice } from '../../store/rates/slice';
import { stepsModule } from '../../store/steps/sagas';
import type { Feature } from './types';

export const toolsFeature: Feature = {
  storeModules: [
    stepsModule,
    { slice: calculatorSlice, persistence: [calculatorHistoryBinding] },
    { slice: listsSlice, persistence: [listsBinding] },
    { slice: notesSlice, persistence: [notesBinding] },
    { slice: ratesSlice, persistence: [ratesBinding] },
  ],
};
