import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type ComponentRef,
  type ReactElement,
  type Ref,
} from 'react';
import { TextInput as NativeTextInput, View, type TextInputProps as NativeTextInputProps } from 'react-native';
import { IconButton } from './Button';
import { useTranslator } from './hooks/useLocalization';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme/theme';

export type TextInputHandle = ComponentRef<typeof NativeTextInput>;

/** Whether the enclosing overlay has appeared, or `null` outside one. Until then, its window cannot take the focus. */
export const IsOverlayShownContext = createContext<boolean | null>(null);

interface TextInputProps extends NativeTextInputProps {
  label: string;
  ref?: Ref<TextInputHandle>;
}

/** An undecorated input in the theme's colors. `label` is its accessibility label; `className` sets the font. */
export function TextInput({ label, ref, autoFocus, className = '', ...inputProps }: TextInputProps): ReactElement {
  const { colors } = useTheme();
  const isOverlayShown = useContext(IsOverlayShownContext);
  const inputRef = useRef<TextInputHandle>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);
  useEffect(() => {
    if (autoFocus && isOverlayShown) inputRef.current?.focus();
  }, [autoFocus, isOverlayShown]);
  return (
    <NativeTextInput
      ref={inputRef}
      aria-label={label}
      autoFocus={autoFocus && isOverlayShown === null}
      cursorColor={colors.link}
      placeholderTextColor={colors.muted}
      {...inputProps}
      className={`min-w-0 text-foreground ${className}`}
    />
  );
}

/** An input with a visible label and its error below it. */
export function TextField({ error, ...inputProps }: TextInputProps & { error?: string | null }): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="footnote" tone="muted" weight="medium" aria-hidden>
        {inputProps.label}
      </Text>
      <TextInput
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
        className={`min-h-12 rounded-xl border bg-control px-3.5 py-3 font-body text-[15px] ${error ? 'border-critical' : 'border-transparent'} ${inputProps.className ?? ''}`}
      />
      {error ? (
        <Text role="alert" variant="footnote" tone="critical">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

export function SearchField(
  props: TextInputProps & { value: string; onChangeText: (text: string) => void },
): ReactElement {
  const t = useTranslator('common');
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-3xl bg-field pl-4">
      <Icon icon={Search} color="muted" size={18} />
      <TextInput
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        className="min-h-12 flex-1 font-body text-[15px]"
      />
      {props.value !== '' && (
        <IconButton icon={X} color="muted" size={18} label={t('clearSearch')} onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}
