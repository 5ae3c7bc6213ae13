import History from 'lucide-react-native/icons/history';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { orbPressed, selectNotice, selectPhase, textSubmitted } from '../../assistant/slice';
import { IconButton } from '../../components/Button';
import { useAppNavigation, useRouteParams } from '../../components/hooks/useAppNavigation';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useOpenConversation } from '../../components/hooks/useOpenConversation';
import { useStopAudioOnLeave } from '../../components/hooks/useStopAudioOnLeave';
import { InputBar } from '../../components/InputBar';
import { LiveTranscript } from '../../components/LiveTranscript';
import { Orb } from '../../components/orb/Orb';
import { RemainingTurns } from '../../components/RemainingTurns';
import { Screen } from '../../components/Screen';
import { ErrorState, LoadingState } from '../../components/States';
import type { TextInputHandle } from '../../components/TextField';
import { conversationOpened } from '../../store/conversations/sessionSlice';
import { ChatTitle } from './components/ChatTitle';
import { ChatWelcome } from './components/ChatWelcome';
import { MessageList } from './components/MessageList';

function ChatContent(): ReactElement {
  const tCommon = useTranslator('common');
  const { messages, status, loadMessages } = useOpenConversation();
  const notice = useSelector(selectNotice);
  if (status === 'loading') return <LoadingState />;
  if (status === 'failed') return <ErrorState message={tCommon('loadFailed')} onRetry={loadMessages} />;
  return messages.length === 0 && !notice ? <ChatWelcome /> : <MessageList messages={messages} />;
}

function ChatFooter(): ReactElement {
  const dispatch = useDispatch();
  const params = useRouteParams<'Chat'>();
  const inputRef = useRef<TextInputHandle>(null);
  const isListening = useSelector(selectPhase) === 'listening';

  useEffect(() => {
    if (params?.focusesInput) inputRef.current?.focus();
  }, [params]);

  function toggleMicrophone(): void {
    Keyboard.dismiss();
    dispatch(orbPressed());
  }

  return (
    <>
      {isListening ? (
        <View className="m-3 flex-row items-center gap-4 rounded-card bg-card p-4">
          <Orb size={44} />
          <View className="flex-1">
            <LiveTranscript isCompact />
          </View>
        </View>
      ) : (
        <RemainingTurns />
      )}
      <View testID="chat-input-bar" className="border-t border-separator px-3 py-2.5">
        <InputBar
          inputRef={inputRef}
          onMicrophonePress={toggleMicrophone}
          onSubmit={text => dispatch(textSubmitted(text))}
        />
      </View>
    </>
  );
}

export function ChatScreen(): ReactElement {
  const t = useTranslator('assistant');
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  useStopAudioOnLeave();
  return (
    <Screen
      title={<ChatTitle />}
      headerActions={
        <>
          <IconButton icon={History} label={t('conversations')} onPress={() => navigation.navigate('Conversations')} />
          <IconButton
            icon={SquarePen}
            label={t('newConversation')}
            onPress={() => dispatch(conversationOpened(null))}
          />
        </>
      }
      footer={<ChatFooter />}
    >
      <ChatContent />
    </Screen>
  );
}
