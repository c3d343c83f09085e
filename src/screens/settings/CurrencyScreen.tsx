import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/common/EmptyState';
import { GroupedList } from '../../components/common/GroupedList';
import { OptionRow } from '../../components/common/OptionRow';
import { SearchField } from '../../components/common/SearchField';
import { Text } from '../../components/common/Text';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { listCurrencies } from '../../domain/currencies';
import { filterDirectory } from '../../domain/nameDirectory';
import { useSearch } from '../../hooks/useSearch';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useLocale } from '../../store/environmentStore';

export function CurrencyScreen(): ReactElement {
  const currency = useSetting('currency');
  const updateSettings = useUpdateSettings();
  const search = useSearch();
  // Fixed at mount, so that a row does not move when it is chosen.
  const [suggestedCodes] = useState([useLocale().currencyCode, currency]);
  const [currencies] = useState(() => listCurrencies(suggestedCodes));
  const matches = filterDirectory(currencies, search.terms);

  return (
    <View className="w-full max-w-content flex-1 self-center">
      <DetailHeader title="Currency" />
      <View className="gap-4 px-gutter py-1">
        <Text variant="small" tone="textSecondary">
          Changing the currency relabels amounts on this device. Nothing is converted.
        </Text>
        <SearchField
          search={search}
          label="Search currencies"
          placeholder="Currency, code or country"
        />
      </View>
      {matches.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title="No currencies found"
          message="Try a country, or a three-letter code such as EUR."
        />
      ) : (
        <GroupedList
          items={matches}
          resetKey={search.terms.join(' ')}
          getSectionTitle={({ id }) =>
            suggestedCodes.includes(id) ? 'Suggested' : 'All currencies'
          }
          renderRow={({ id, name }) => (
            <OptionRow
              title={name}
              subtitle={id}
              isChecked={id === currency}
              onPress={() => updateSettings({ currency: id })}
            />
          )}
        />
      )}
    </View>
  );
}
