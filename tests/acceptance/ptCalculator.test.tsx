import { act, screen } from '@testing-library/react-native';
import { createTestAdapters, METRIC_REGION } from '../support/createTestAdapters';
import { chooseRefrigerant, renderPtTab } from '../support/ptActions';
import { renderApp } from '../support/renderApp';
import { enterNumber, openTab, pressButton, selectOption, typeNumber } from '../support/userActions';

async function enterTemperature(value) {
  await selectOption('Temperature');
  await enterNumber('Temperature', value);
}

describe('conversion', () => {
  it('shows dew and bubble with their uses while the pressure is typed', async () => {
    await renderPtTab('R-448A');

    await pressButton(/^Pressure/);
    await typeNumber(50);

    expect(screen.getByLabelText('Dew · 24.6 °F · Use for superheat')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bubble · 14.0 °F · Use for subcooling')).toBeOnTheScreen();
  });

  it('converts a temperature to both pressures', async () => {
    await renderPtTab('R-448A');

    await enterTemperature(25);

    expect(screen.getByRole('radio', { name: /^Dew · 50.5 psig/ })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Bubble · 64.8 psig/ })).toBeOnTheScreen();
  });

  it('converts gauge kPa to °C in metric units', async () => {
    await renderPtTab('R-22', createTestAdapters({ region: METRIC_REGION }));

    await enterNumber('Pressure', 483);

    expect(screen.getByRole('radio', { name: /^Dew · 5.0 °C/ })).toBeOnTheScreen();
  });

  it('corrects for the elevation that it shows', async () => {
    await renderPtTab('R-448A');
    await enterTemperature(25);

    await enterNumber('Elevation', 5280);

    expect(screen.getByText('At 5280 ft')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Dew · 53.1 psig/ })).toBeOnTheScreen();
  });
});

describe('below atmospheric pressure', () => {
  it('shows a typed pressure in inHg too', async () => {
    await renderPtTab('R-123');

    await enterNumber('Pressure', -5);

    expect(screen.getByText(/^10.2 inHg vacuum/)).toBeOnTheScreen();
  });

  it('shows a result in inHg too', async () => {
    await renderPtTab('R-123');

    await enterTemperature(40);

    expect(screen.getByRole('radio', { name: /^Dew · −8.9 psig · 18.2 inHg/ })).toBeOnTheScreen();
  });
});

describe('outside the table', () => {
  it('names the range while the value is typed', async () => {
    await renderPtTab('R-744');

    await pressButton(/^Pressure/);
    await typeNumber(1200);

    expect(screen.getByText('Outside the table (60.5–1055.2 psig)')).toBeOnTheScreen();
  });

  it('names the range and shows no number', async () => {
    await renderPtTab('R-744');

    await enterTemperature(95);

    expect(screen.getByText('The R-744 table covers −69.8 to 87.7 °F.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Dew/ })).not.toHaveTextContent(/\d/);
    expect(screen.getByRole('radio', { name: /^Bubble/ })).not.toHaveTextContent(/\d/);
  });
});

describe('chart', () => {
  it('highlights the row nearest to the dew point', async () => {
    await renderPtTab('R-448A');

    await enterNumber('Pressure', 0);

    expect(await screen.findByRole('row', { selected: true })).toHaveAccessibleName(/^−40 °F/);
  });

  it('follows the bubble point when that is selected', async () => {
    await renderPtTab('R-448A');
    await enterNumber('Pressure', 0);

    await selectOption(/^Bubble/);

    expect(await screen.findByRole('row', { selected: true })).toHaveAccessibleName(/^−50 °F/);
  });
});

describe('refrigerant', () => {
  it('starts as the one in Measure setup', async () => {
    await renderApp();
    await chooseRefrigerant('R-22');

    await openTab('PT');

    expect(await screen.findByLabelText('Refrigerant, R-22, safety class A1')).toBeOnTheScreen();
  });

  it('starts as R-410A when the one in Measure setup is not bundled', async () => {
    const { services } = await renderApp();
    act(() => services.settingsStore.rememberSetup({ refrigerantId: 'R-999' }));

    await openTab('PT');

    expect(await screen.findByLabelText('Refrigerant, R-410A, safety class A1')).toBeOnTheScreen();
  });

  it('leaves Measure setup unchanged', async () => {
    await renderPtTab('R-22');

    await openTab('Measure');

    expect(await screen.findByLabelText('Refrigerant, R-410A')).toBeOnTheScreen();
  });

  it('has a facts card with safety, composition, glide, oil and GWP', async () => {
    await renderPtTab('R-454B');

    await pressButton('Facts');

    for (const fact of ['Mildly flammable', '68.9 % R-32', '2.3 °F', 'POE', '465', '100 years, IPCC AR4']) {
      expect(screen.getByText(fact)).toBeOnTheScreen();
    }
  });
});
