import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Text } from '../../src/components/ui/Text';
import type { DevEnvironment } from '../createDevEnvironment';
import { ProbesSection } from './ProbesSection';
import { SampleValuesSection } from './SampleValuesSection';

export function DevPanel({ environment }: { environment: DevEnvironment }): ReactElement {
  return (
    <>
      <Text size="title" weight="bold">
        Development controls
      </Text>
      <SampleValuesSection measurementStore={environment.services.measurementStore} />
      {Platform.OS === 'web' && <ProbesSection {...environment.probeSimulation} />}
    </>
  );
}
