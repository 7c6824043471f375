import { Fragment } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDialogStore } from '../../state/dialog';
import { Button } from '../UI/Button';
import { Icon } from '../UI/Icon';
import { Row } from '../UI/Row';
import { Divider } from '../UI/RowGroup';
import { Dialog } from './Dialog';

/** Shows the question that `useDialogs` is asking. */
export function QuestionHost(): ReactNode {
  const question = useDialogStore((state) => state.question);
  if (!question) return null;
  const { title, message, cancelLabel, answer } = question;
  const frame = { title, message, cancelLabel, onCancel: () => answer(null) };

  if ('confirmLabel' in question) {
    const tone = question.destructive ? 'red' : 'primary';
    return (
      <Dialog
        {...frame}
        actions={<Button label={question.confirmLabel} tone={tone} onPress={() => answer(0)} />}
      />
    );
  }

  return (
    <Dialog {...frame}>
      <View>
        {question.options.map(({ value, label, detail }, index) => {
          const isSelected = value === question.selected;
          return (
            <Fragment key={index}>
              <Divider />
              <Row
                title={label}
                detail={detail}
                aria-label={isSelected ? `${label}, selected` : undefined}
                trailing={isSelected ? <Icon name="checkmark-circle" color="primary" /> : undefined}
                onPress={() => answer(index)}
              />
            </Fragment>
          );
        })}
      </View>
    </Dialog>
  );
}
