import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { AccountChoice } from '@/lib/oauth/account-choice';

interface GoogleSignInAccountsProps {
  /** The provider's name. */
  name: string;
  choice: AccountChoice;
  onChoose: (accountRef: string) => void;
}

export function GoogleSignInAccounts({
  name,
  choice: { accounts, replaces },
  onChoose,
}: GoogleSignInAccountsProps): ReactElement {
  return (
    <>
      {replaces && (
        <Callout
          tone="warning"
          glyph={TriangleAlert}
          text={`This Google account cannot read ${replaces}. Choosing another account deletes this source’s history. To keep it, cancel and sign in with the other Google account.`}
        />
      )}
      <RowGroup title={`Choose the ${name} account`} testID="google-accounts">
        {accounts.map(({ ref, name: title }) => (
          <Row
            key={ref}
            title={title || ref}
            subtitle={title && title !== ref ? ref : undefined}
            chevron
            onPress={() => onChoose(ref)}
          />
        ))}
      </RowGroup>
    </>
  );
}
