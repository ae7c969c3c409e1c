import type { ReactElement } from 'react';
import { SPACING } from '../../../common/theme';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';

interface RecordHeadingProps {
  name: string;
  details: string;
}

/** A name that the user typed scrolls with the content, because the screen's header would cut a long one. */
export function RecordHeading({ name, details }: RecordHeadingProps): ReactElement {
  return (
    <Column gap="xs" style={{ marginBottom: SPACING.xs }}>
      <Text role="heading" size="value" weight="bold">
        {name}
      </Text>
      {details ? (
        <Text color="textSecondary" selectable>
          {details}
        </Text>
      ) : null}
    </Column>
  );
}
