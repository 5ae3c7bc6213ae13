import { startTestApp } from '../../test/support/testApp';
import { selectPrivateResult } from '../store/conversations/sessionSlice';
import { assistantOpened, promptEdited, selectPrompt } from './slice';

it('keeps the edited text on the card of a discarded prompt', async () => {
  const app = await startTestApp();
  await app.submitText('text Priya hello');
  const { messageId } = app.select(selectPrompt);
  await app.dispatch(promptEdited({ editedText: 'See you at six' }));
  await app.dispatch(assistantOpened());

  expect(app.select(selectPrompt)).toBeNull();
  expect(app.select(selectPrivateResult, messageId).result.editableSlot.text).toBe('See you at six');
});
