import { type ReactElement, useState } from 'react';

import { TextField } from '@/components';
import { formatNumber } from '@/utils/plural';
import { cleanText, countCodePoints, TEXT_LIMITS } from '@/utils/text';

import { getNoteLengthError } from './noteRules';

const COUNTER_THRESHOLD = 0.9 * TEXT_LIMITS.note;

interface NoteFieldProps {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  error?: string;
  autoFocus?: boolean;
}

/** Never writes `text` back to the input after mounting, because that interrupts dictation. */
export function NoteField({ text, error, ...props }: NoteFieldProps): ReactElement {
  const [initialText] = useState(text);
  const cleanedText = cleanText(text);
  const length = countCodePoints(cleanedText);
  const counter = `${formatNumber(length)} of ${formatNumber(TEXT_LIMITS.note)}`;

  return (
    <TextField
      multiline
      placeholder="Type, or use the keyboard microphone"
      defaultValue={initialText}
      error={error ?? getNoteLengthError(cleanedText)}
      hint={length >= COUNTER_THRESHOLD ? counter : undefined}
      {...props}
    />
  );
}
