import { memo, type ReactElement, useCallback, useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showFailure } from '@/components/ui/useAttempt';
import { chooseCurrency, useDisplayCurrency } from '@/hooks/useDisplayCurrency';
import { useGoBack } from '@/hooks/useGoBack';
import { type CurrencyCode, currencyName } from '@/lib/money/currencies';
import { searchCurrencies } from '@/lib/money/currency-search';

interface CurrencyListProps {
  current: CurrencyCode;
  onPick: (code: CurrencyCode) => void;
}

const CurrencyList = memo(function CurrencyList({
  current,
  onPick,
}: CurrencyListProps): ReactElement {
  const [query, setQuery] = useState('');
  const codes = useMemo(() => {
    const found = searchCurrencies(query);
    return query.trim() ? found : [current, ...found.filter((code) => code !== current)];
  }, [query, current]);

  return (
    <>
      <Field
        label="Search"
        placeholder="Name or code"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => codes[0] && onPick(codes[0])}
        testID="currency-search"
      />
      <FlatList
        className="-mx-4"
        role="radiogroup"
        aria-label="Currencies"
        data={codes}
        keyExtractor={(code) => code}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={12}
        windowSize={3}
        ListEmptyComponent={
          <Text tone="muted" className="p-4 text-center">
            No currency matches. Try its three-letter code.
          </Text>
        }
        renderItem={({ item: code }) => (
          <Row
            title={currencyName(code)}
            trailing={code}
            selected={code === current}
            onPress={() => onPick(code)}
            testID={`currency-${code}`}
          />
        )}
      />
    </>
  );
});

export function CurrencySheet(): ReactElement {
  // The list does not follow the choice: the sheet is closing by then.
  const [current] = useState(useDisplayCurrency());
  const close = useGoBack('/');
  const pick = useCallback(
    (code: CurrencyCode) => {
      close();
      chooseCurrency(code).catch(showFailure);
    },
    [close]
  );

  return (
    <Sheet title="Display currency" onClose={close} scroll={false}>
      <CurrencyList current={current} onPick={pick} />
    </Sheet>
  );
}
