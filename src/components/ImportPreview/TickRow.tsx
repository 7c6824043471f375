import type { ReactNode } from 'react';
import { Icon } from '../UI/Icon';
import { Row } from '../UI/Row';

interface Props {
  title: string;
  detail: string;
  ticked: boolean;
  onChange: (ticked: boolean) => void;
}

export function TickRow({ title, detail, ticked, onChange }: Props): ReactNode {
  return (
    <Row
      role="checkbox"
      aria-checked={ticked}
      aria-label={`${title}. ${detail}`}
      title={title}
      detail={detail}
      trailing={
        <Icon
          name={ticked ? 'checkbox' : 'square-outline'}
          size={26}
          color={ticked ? 'primary' : 'grey'}
        />
      }
      onPress={() => onChange(!ticked)}
    />
  );
}
