import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { assistantOpened, commandRequested, textSubmitted } from '../../assistant/slice';
import type { Command } from '../../domain/assistantResult';
import { navigationRequested } from '../../store/navigation/routes';

interface AssistantEntry {
  /** Opens the listening view. */
  openVoice: () => void;
  /** Opens the chat with the keyboard. */
  openChat: () => void;
  /** Opens the chat and submits a typed request or a command. */
  submitRequest: (request: string | Command) => void;
}

/** The ways into the assistant from other screens. */
export function useAssistantEntry(): AssistantEntry {
  const dispatch = useDispatch();
  return useMemo(() => {
    function showChat(focusesInput: boolean): void {
      dispatch(assistantOpened());
      dispatch(navigationRequested({ name: 'Chat', params: { focusesInput } }));
    }
    return {
      openVoice: () => void dispatch(navigationRequested({ name: 'Voice' })),
      openChat: () => showChat(true),
      submitRequest(request) {
        showChat(false);
        dispatch(typeof request === 'string' ? textSubmitted(request) : commandRequested(request));
      },
    };
  }, [dispatch]);
}
