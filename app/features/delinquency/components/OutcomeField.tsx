import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup, TextField } from '@/components';

interface OutcomeFieldProps {
  outcome: string;
  suggestions: readonly string[];
  error: string | undefined;
  onChange: (outcome: string) => void;
}

export function OutcomeField({
  outcome,
  suggestions,
  error,
  onChange,
}: OutcomeFieldProps): ReactElement {
  // A controlled input interrupts dictation, so a suggestion remounts the input under a new key.
  const [input, setInput] = useState({ key: 0, defaultValue: outcome });

  function selectSuggestion(suggestion: string): void {
    setInput({ key: input.key + 1, defaultValue: suggestion });
    onChange(suggestion);
  }

  return (
    <View className="gap-2">
      <TextField
        key={input.key}
        label="Outcome"
        placeholder="What happened?"
        returnKeyType="done"
        defaultValue={input.defaultValue}
        error={error}
        onChangeText={onChange}
      />
      <ChipGroup>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={suggestion === outcome}
            onPress={() => selectSuggestion(suggestion)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
