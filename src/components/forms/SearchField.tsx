import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="magnify"
      returnKeyType="search"
      autoCorrect={false}
      value={value}
      onChangeText={onChangeText}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="secondaryText"
            accessibilityLabel="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
