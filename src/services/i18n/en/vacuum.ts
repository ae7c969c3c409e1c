export const vacuum = {
  title: 'Vacuum gauge',
  testTitle: 'Vacuum decay test',
  targetReached: 'Target of {{target}} reached',
  aboveTarget: 'Pump down to {{target}}',
  enterValue: 'Type a reading or pick a gauge',
  trend: 'Trend · microns, log scale',
  start: 'Start',
  elapsed: '{{time}} min',
  settings: 'Target and decay test',
  targetMicrons: 'Target',
  limitMicrons: 'Decay limit',
  duration: 'Test duration',
  minutes: '{{count}} min',
  startTest: 'Start decay test',
  needsReading: 'The decay test needs a current reading below {{limit}}.',
  isolateFirst: 'Valve off the pump, then start the test.',
  stillFalling: 'The pressure is still falling. Valve off the pump, then start the test again.',
  stopTest: 'Stop the test',
  newTest: 'New test',
  discardTest: { title: 'Discard this decay test?', message: 'It has not been saved to History.' },
  save: 'Save to History',
  progress: {
    running: {
      title: 'Decay test · {{timeLeft}} left',
      message:
        'It passes below {{limit}}. You can lock the phone. If you type the readings, add one halfway too.',
    },
    extended: {
      title: 'Above the limit · {{timeLeft}} more',
      message: 'Keep the system isolated. One more reading will tell moisture from a leak.',
    },
    due: { title: 'Time is up', message: 'Type the gauge’s reading, or bring the phone into its range.' },
  },
  outcomes: {
    pass: { title: 'Vacuum held', advice: 'The system is dry and tight by this test.' },
    likely_moisture: {
      title: 'Likely moisture',
      advice:
        'The pressure rose, then levelled off. Sweep with dry nitrogen, change the pump oil and evacuate again.',
    },
    likely_leak: {
      title: 'Likely leak',
      advice: 'The pressure kept rising. Check hoses and core tools first, then pressure test with nitrogen.',
    },
  },
  summary: '{{start}} to {{end}} in {{duration}}',
  criteria: 'Passes below {{limit}} after {{duration}}',
} as const;
