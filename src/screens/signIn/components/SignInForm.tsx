import type { LucideIcon } from 'lucide-react-native';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type * as z from 'zod';
import { Button } from '../../../components/Button';
import { useRequestErrorFormatter } from '../../../components/hooks/useRequestErrorFormatter';
import type { useSagaMutation } from '../../../components/hooks/useSagaMutation';
import { IconBadge } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';

interface SignInFormProps {
  icon: LucideIcon;
  heading: string;
  message: string;
  field: ComponentProps<typeof TextField>;
  initialText?: string;
  /** The schema that the server applies to the field. */
  schema: z.ZodType<string>;
  invalidMessage: string;
  submitLabel: string;
  /** Submits as soon as the text is valid. */
  submitsAutomatically?: boolean;
  request: ReturnType<typeof useSagaMutation<void, string>>;
  onTextChange?: (text: string) => void;
  children?: ReactNode;
}

/** One step of signing in: a single field, validated and then sent. */
export function SignInForm({
  icon,
  heading,
  message,
  field,
  initialText = '',
  schema,
  invalidMessage,
  submitLabel,
  submitsAutomatically,
  request,
  onTextChange,
  children,
}: SignInFormProps): ReactElement {
  const formatError = useRequestErrorFormatter();
  const [text, setText] = useState(initialText);
  const [isInvalid, setIsInvalid] = useState(false);
  const value = schema.safeParse(text).data;

  function submitValue(submittedValue: string | undefined): void {
    setIsInvalid(submittedValue === undefined);
    if (submittedValue !== undefined && !request.isPending) request.mutate(submittedValue);
  }

  function changeText(nextText: string): void {
    const nextValue = schema.safeParse(nextText).data;
    setText(nextText);
    onTextChange?.(nextText);
    setIsInvalid(false);
    if (request.isError) request.reset();
    if (submitsAutomatically && nextValue !== undefined && nextValue !== value) submitValue(nextValue);
  }

  return (
    <View className="gap-5 pt-3">
      <View className="items-center gap-2">
        <IconBadge icon={icon} color="primary" size={56} />
        <Text role="heading" variant="headline" className="mt-1 text-center">
          {heading}
        </Text>
        <Text tone="muted" className="max-w-full text-center">
          {message}
        </Text>
      </View>
      <TextField
        {...field}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        value={text}
        error={isInvalid ? invalidMessage : request.error && formatError(request.error)}
        onChangeText={changeText}
        onSubmitEditing={() => submitValue(value)}
      />
      <View className="gap-1">
        <Button label={submitLabel} isLoading={request.isPending} onPress={() => submitValue(value)} />
        {children}
      </View>
    </View>
  );
}
