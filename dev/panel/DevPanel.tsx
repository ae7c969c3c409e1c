import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Text } from '../../src/components/ui/Text';
import type { DevEnvironment } from '../createDevEnvironment';
import { CameraSection } from './CameraSection';
import { ConnectivitySection } from './ConnectivitySection';
import { EmailsSection } from './EmailsSection';
import { ProbesSection } from './ProbesSection';
import { SampleValuesSection } from './SampleValuesSection';
import { TestLoginsSection } from './TestLoginsSection';

export function DevPanel({ environment }: { environment: DevEnvironment }): ReactElement {
  return (
    <>
      <Text size="title" weight="bold">
        Development controls
      </Text>
      <ConnectivitySection network={environment.network} />
      <TestLoginsSection services={environment.services} />
      <EmailsSection apiUrl={environment.services.apiUrl} />
      <SampleValuesSection measurementStore={environment.services.measurementStore} />
      {Platform.OS === 'web' && <CameraSection camera={environment.camera} />}
      {Platform.OS === 'web' && <ProbesSection {...environment.probeSimulation} />}
    </>
  );
}
