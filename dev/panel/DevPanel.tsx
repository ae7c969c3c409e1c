import type { ReactElement } from 'react';
import { Text } from '../../src/components/ui/Text';
import type { DevEnvironment } from '../createDevEnvironment';
import { SampleValuesSection } from './SampleValuesSection';

export function DevPanel({ environment }: { environment: DevEnvironment }): ReactElement {
  return (
    <>
      <Text size="title" weight="bold">
        Development controls
      </Text>
      <SampleValuesSection measurementStore={environment.services.measurementStore} />
    </>
  );
}
