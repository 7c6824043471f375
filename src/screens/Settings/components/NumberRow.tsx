import { useState } from 'react';
import type { ComponentProps, ReactNode } from 'react';
import { Row } from '../../../components/UI/Row';
import type { RowProps } from '../../../components/UI/Row';
import { NumberDialog } from './NumberDialog';

type Props = Pick<RowProps, 'icon' | 'tone' | 'detail'> &
  Omit<ComponentProps<typeof NumberDialog>, 'onClose'>;

export function NumberRow({ icon, tone, detail, ...dialog }: Props): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Row
        icon={icon}
        tone={tone}
        title={dialog.title}
        detail={detail}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <NumberDialog {...dialog} onClose={() => setIsEditing(false)} />}
    </>
  );
}
