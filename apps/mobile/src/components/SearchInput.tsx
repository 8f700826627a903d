import { debounce } from 'es-toolkit';
import { useMemo } from 'react';
import { Input, type InputProps } from './Input';

/** Longer than the gap between two keys, so that a word is searched once. */
const PAUSE_MS = 200;

interface SearchInputProps extends Omit<InputProps, 'value' | 'onChangeText'> {
  onSearch: (typed: string) => void;
}

export function SearchInput({ onSearch, ...input }: SearchInputProps) {
  const onChangeText = useMemo(
    () => debounce((text: string) => onSearch(text.trim()), PAUSE_MS),
    [onSearch],
  );
  return (
    <Input
      autoCorrect={false}
      enterKeyHint="search"
      placeholder={input.label}
      onChangeText={onChangeText}
      {...input}
    />
  );
}
