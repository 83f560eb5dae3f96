import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HEIGHTS, RADII } from '../theme';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const DEBOUNCE_MS = 150;

/** Holds its own text and calls `onSearch(text)` once typing pauses. `onSearch` must be a stable reference. */
export function SearchField({ onSearch, ...fieldProps }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const debouncedSearch = useMemo(() => debounce(onSearch, DEBOUNCE_MS), [onSearch]);
  useEffect(() => debouncedSearch.cancel, [debouncedSearch]);

  function handleChangeText(nextText) {
    setText(nextText);
    debouncedSearch(nextText);
  }

  return (
    <TextField
      icon={Search}
      value={text}
      onChangeText={handleChangeText}
      variant="body"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      frameStyle={styles.frame}
      accessory={
        text !== '' && (
          <IconButton
            icon={X}
            size={16}
            color="textMuted"
            label={t('common.clearSearch')}
            style={styles.clearButton}
            onPress={() => handleChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: HEIGHTS.compactControl, borderRadius: RADII.round },
  clearButton: { marginVertical: -1, marginRight: -13 },
});
