import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BottomSheet,
  EmptyState,
  Icon,
  ListRow,
  SearchField,
  SelectField,
} from '../../../components';
import { GUTTER } from '../../../theme';
import { filterBySearchText } from '../../../utils/searchText';
import { listCountries } from './countries';

function CountryList({ countries, selectedCode, onSelect }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchField
        placeholder={t('profile.verification.form.searchCountries')}
        onSearch={setSearchText}
        style={styles.search}
      />
      <FlashList
        data={filterBySearchText(countries, searchText, (country) => country.searchTexts)}
        keyExtractor={(country) => country.code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon={SearchX}
            tone="neutral"
            title={t('profile.verification.form.noCountries')}
          />
        }
        renderItem={({ item: { code, name } }) => (
          <ListRow
            label={name}
            accessory={code === selectedCode && <Icon icon={Check} color="accentText" />}
            hasChevron={false}
            onPress={() => onSelect(code)}
          />
        )}
      />
    </>
  );
}

/** Picks a country. `value` is its ISO 3166-1 alpha-2 code, or null. */
export function CountryField({ value, error, onChange }) {
  const { t, i18n } = useTranslation();
  const countries = useMemo(() => listCountries(i18n.language), [i18n.language]);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('profile.verification.form.country');

  function selectCountry(code) {
    setIsOpen(false);
    onChange(code);
  }

  return (
    <>
      <SelectField
        label={label}
        placeholder={t('profile.verification.form.chooseCountry')}
        value={countries.find(({ code }) => code === value)?.name}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} isFullHeight title={label} onClose={() => setIsOpen(false)}>
        <CountryList countries={countries} selectedCode={value} onSelect={selectCountry} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  list: { paddingHorizontal: GUTTER },
});
