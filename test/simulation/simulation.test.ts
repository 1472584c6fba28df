import { runSimulation } from './run-simulation';

// Each run starts shortly before a daylight-saving transition of its zone.
describe.each(['android', 'ios'])('on %s', (platform) => {
  test.each([
    { seed: 1, zone: 'America/Santiago', startDate: '2027-09-04', scheduleCount: 24, dayCount: 7 },
    {
      seed: 2,
      zone: 'Australia/Lord_Howe',
      startDate: '2027-04-03',
      scheduleCount: 7,
      dayCount: 21,
    },
    { seed: 3, zone: 'America/New_York', startDate: '2027-03-13', scheduleCount: 2, dayCount: 60 },
    { seed: 7, zone: 'Europe/London', startDate: '2027-10-30', scheduleCount: 12, dayCount: 10 },
  ])(
    '$scheduleCount schedules from $zone have no lost, duplicate or mistimed prompt',
    async (options) => {
      const report = await runSimulation({ ...options, platform });

      expect(report.faults).toEqual([]);
      expect(report.outcomeCounts.onTime).toBeGreaterThan(30);
    },
  );
});
