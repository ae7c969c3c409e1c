import type { ReactElement } from 'react';
import type { ColorName } from '../../../common/theme';
import { Button, type ButtonAction } from './Button';
import { Row } from './Row';
import { Text } from './Text';

interface OverlayHeaderProps {
  title: string;
  titleColor?: ColorName;
  action: ButtonAction;
}

/** The title row of a Sheet or a ModalScreen. */
export function OverlayHeader({ title, titleColor, action }: OverlayHeaderProps): ReactElement {
  return (
    <Row justify="space-between">
      <Text role="heading" size="title" weight="bold" color={titleColor}>
        {title}
      </Text>
      <Button variant="text" {...action} />
    </Row>
  );
}
