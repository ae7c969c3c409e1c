import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListGroup } from '../../src/components/ui/ListGroup';
import { Section } from '../../src/components/ui/Section';
import { SwitchRow } from '../../src/components/ui/SwitchRow';
import type { FakeCamera } from '../device/fakeCamera';

export function CameraSection({ camera }: { camera: FakeCamera }): ReactElement {
  const { isGranted } = useStore(camera.permission);

  return (
    <Section title="Simulated camera">
      <ListGroup>
        <SwitchRow
          title="Camera permission"
          isOn={isGranted}
          onChange={(isOn) => camera.permission.setState({ isGranted: isOn })}
        />
      </ListGroup>
    </Section>
  );
}
