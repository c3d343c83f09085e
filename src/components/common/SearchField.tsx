import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Search } from '../../hooks/useSearch';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  search: Search;
  label: string;
  placeholder: string;
}

export function SearchField({ search, label, placeholder }: SearchFieldProps): ReactElement {
  return (
    <View className="flex-row items-center rounded-control bg-surface pl-3">
      <Icon name="search-outline" size={18} tone="textMuted" />
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        value={search.query}
        onChangeText={search.setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-touch min-w-0 flex-1 px-2"
      />
      {search.query !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label="Clear search"
          onPress={() => search.setQuery('')}
        />
      )}
    </View>
  );
}
