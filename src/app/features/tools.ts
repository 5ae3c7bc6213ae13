import { benchmarkBinding, benchmarkSlice } from '../../store/benchmark/slice';
import { calculatorHistoryBinding, calculatorSlice } from '../../store/calculator/slice';
import { converterBinding, converterSlice } from '../../store/converter/slice';
import { listsBinding, listsSlice } from '../../store/lists/slice';
import { notesBinding, notesSlice } from '../../store/notes/slice';
import { ratesBinding, ratesSlice } from '../../store/rates/slice';
import { stepsModule } from '../../store/steps/sagas';
import type { Feature } from './types';

export const toolsFeature: Feature = {
  storeModules: [
    stepsModule,
    { slice: benchmarkSlice, persistence: [benchmarkBinding] },
    { slice: calculatorSlice, persistence: [calculatorHistoryBinding] },
    { slice: converterSlice, persistence: [converterBinding] },
    { slice: listsSlice, persistence: [listsBinding] },
    { slice: notesSlice, persistence: [notesBinding] },
    { slice: ratesSlice, persistence: [ratesBinding] },
  ],
  screens: {
    Benchmark: { getComponent: () => require('../../screens/benchmark/BenchmarkScreen').BenchmarkScreen },
    Calculator: { getComponent: () => require('../../screens/calculator/CalculatorScreen').CalculatorScreen },
    Converter: { getComponent: () => require('../../screens/converter/ConverterScreen').ConverterScreen },
    List: { getComponent: () => require('../../screens/lists/ListScreen').ListScreen },
    Lists: { getComponent: () => require('../../screens/lists/ListsScreen').ListsScreen },
    Note: { getComponent: () => require('../../screens/notes/NoteScreen').NoteScreen },
    Notes: { getComponent: () => require('../../screens/notes/NotesScreen').NotesScreen },
    Steps: { getComponent: () => require('../../screens/steps/StepsScreen').StepsScreen },
    Tools: { getComponent: () => require('../../screens/tools/ToolsPage').ToolsScreen },
  },
  cardBodies: {
    list: () => require('../../components/cards/bodies/ListBody').ListBody,
    notes: () => require('../../components/cards/bodies/NotesBody').NotesBody,
    steps: () => require('../../components/cards/bodies/StepsBody').StepsBody,
  },
};
