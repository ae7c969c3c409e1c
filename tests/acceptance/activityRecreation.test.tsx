import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { renderApp } from '../support/renderApp';

it('does not load the services again when Android recreates the activity', async () => {
  const { services } = await renderApp();
  const load = jest.fn(services.load);
  screen.unmount();

  render(<App services={{ ...services, load }} />);

  await screen.findByLabelText('Settings');
  expect(load).not.toHaveBeenCalled();
});
