import { useMemo } from 'react';
import { createUnitFormatter, type UnitFormatter } from '../../../common/units/formatter';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from './useSettings';

/** Formats SI values in the units that the user chose. */
export function useUnitFormatter(): UnitFormatter {
  const { decimalSeparator } = useServices().region;
  const unitSystem = useSettings((settings) => settings.unitSystem);
  const pressureUnit = useSettings((settings) => settings.pressureUnit);

  return useMemo(
    () => createUnitFormatter({ unitSystem, pressureUnit, decimalSeparator }),
    [unitSystem, pressureUnit, decimalSeparator],
  );
}
