import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { App } from '../src/App';
import { createDevEnvironment } from './createDevEnvironment';
import { DevFrame } from './panel/DevFrame';

const environmentPromise = createDevEnvironment();

function DevApp(): ReactElement {
  const environment = use(environmentPromise);

  return (
    <DevFrame environment={environment}>
      <App services={environment.services} />
    </DevFrame>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
