import type { Timestamp } from '../../src/domain/time';
import type { AlarmContent, Scheduler } from '../../src/services/alarms';

export interface FakeScheduler extends Scheduler {
  alarms: Map<string, AlarmContent & { at: Timestamp }>;
  testAlarmTimes: Timestamp[];
}

export function createFakeScheduler(): FakeScheduler {
  const alarms: FakeScheduler['alarms'] = new Map();
  const testAlarmTimes: Timestamp[] = [];
  return {
    alarms,
    testAlarmTimes,
    async schedule(id, at, content) {
      alarms.set(id, { ...content, at });
    },
    async cancel(id) {
      alarms.delete(id);
    },
    async getScheduledAlarms() {
      return [...alarms.keys()];
    },
    async scheduleTestAlarm(at) {
      testAlarmTimes.push(at);
    },
  };
}
