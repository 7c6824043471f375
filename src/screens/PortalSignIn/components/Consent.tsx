import type { Portal } from '@leeway/protocol/portal';
import type { ReactNode } from 'react';
import { Button } from '../../../components/UI/Button';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Screen } from '../../../components/UI/Screen';

interface Props {
  portal: Portal;
  onAgree: () => void;
}

export function Consent({ portal, onAgree }: Props): ReactNode {
  return (
    <Screen
      title="Before you sign in"
      subtitle={portal.name}
      footer={<Button label="Agree and sign in" onPress={onAgree} />}
    >
      <RowGroup>
        <Row
          icon="swap-horizontal-outline"
          tone="amber"
          title="Your login passes through Leeway’s server"
          detail="At each import the server gets your login cookie, which opens your whole portal account, and sends back your subjects, classes and marks. It only reads, and it keeps neither the cookie nor the data."
        />
        <Row
          icon="key-outline"
          title="Leeway never sees your password"
          detail="You type it on the portal’s own page."
        />
        <Row
          icon="lock-closed-outline"
          tone="green"
          title="You can disconnect at any time"
          detail="The cookie is kept in this phone’s secure storage until you do."
        />
      </RowGroup>
    </Screen>
  );
}
