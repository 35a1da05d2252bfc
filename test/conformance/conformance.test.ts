// The app's browser tests run against the in-memory relay. This suite is why they hold for the real one.
import { afterAll, beforeAll, describe } from 'vitest';

import { describeOnBothDatabases } from '../databases';
import { describeAlerts } from './alerts';
import { describeBoards } from './boards';
import { describeDevices } from './devices';
import { describeRules } from './rules';
import { describeService } from './service';
import { startMemorySubject, startRealSubject, type Subject } from './subject';

function describeApi(start: () => Promise<Subject>): void {
  // Filled in before the first test runs.
  const relay = {} as Subject;
  beforeAll(async () => void Object.assign(relay, await start()));
  afterAll(() => relay.close());

  describe('the service', () => describeService(relay));
  describe('devices', () => describeDevices(relay));
  describe('rules', () => describeRules(relay));
  describe('alerts', () => describeAlerts(relay));
  describe('boards', () => describeBoards(relay));
}

describe('the in-memory relay', () => describeApi(startMemorySubject));

describeOnBothDatabases('the real relay', (newDatabase) =>
  describeApi(async () => startRealSubject(await newDatabase())),
);
