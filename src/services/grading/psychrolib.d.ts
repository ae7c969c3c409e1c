/** The part of PsychroLib that the app calls. The package ships no types. */
declare module 'psychrolib' {
  const psychrolib: {
    SI: number;
    SetUnitSystem(unitSystem: number): void;
    GetTWetBulbFromRelHum(dryBulbC: number, relativeHumidityFraction: number, pressurePa: number): number;
  };
  export default psychrolib;
}
