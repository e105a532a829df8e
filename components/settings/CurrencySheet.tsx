import { type ReactElement, useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/useAttempt';
import { useDisplayCurrency } from '@/hooks/useDisplayCurrency';
import { useGoBack } from '@/hooks/useGoBack';
import { type CurrencyCode, currencyName } from '@/lib/money/currencies';
import { searchCurrencies } from '@/lib/money/currency-search';

export function CurrencySheet(): ReactElement {
  const { currency, choose } = useDisplayCurrency();
  const close = useGoBack('/');
  const { busy, run } = useAttempt();
  const [query, setQuery] = useState('');
  const [first] = useState(currency);
  const codes = useMemo(() => {
    const found = searchCurrencies(query);
    return query.trim() ? found : [first, ...found.filter((code) => code !== first)];
  }, [query, first]);

  async function pick(code: CurrencyCode | undefined): Promise<void> {
    if (code && !busy && (await run(() => choose(code)))) close();
  }

  return (
    <Sheet title="Display currency" onClose={close} scroll={false}>
      <Field
        label="Search"
        placeholder="Name or code"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => void pick(codes[0])}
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
        ItemSeparatorComponent={() => <Divider className="mx-4" />}
        ListEmptyComponent={
          <Text tone="muted" className="p-4 text-center">
            No currency matches. Try its three-letter code.
          </Text>
        }
        renderItem={({ item: code }) => (
          <Row
            title={currencyName(code)}
            trailing={code}
            selected={code === currency}
            onPress={() => void pick(code)}
            testID={`currency-${code}`}
          />
        )}
      />
    </Sheet>
  );
}
