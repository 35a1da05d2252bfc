import { aRule } from '@test/app/builders';
import { connectRelay } from '@test/app/connect-relay';
import { tray } from '@test/app/fake-notifications';
import { runApp, titlesIn, until } from '@test/app/running-app';

import { FIXED_TOKEN } from '../../../../dev/push/local-channel';
import { pushChannel } from '../../../../dev/push/wiring';

// The swap that Metro makes.
jest.mock('../wiring', () => jest.requireActual('../../../../dev/push/wiring'));

const relay = connectRelay();

test('the app runs on the local channel: its token, its permission and its notifications', async () => {
  const log = jest.spyOn(console, 'info').mockImplementation(() => undefined);
  const app = await runApp({ rules: { items: [aRule()] } });
  relay.emit({ title: 'first charger' });
  await until(() => expect(log).toHaveBeenCalledWith(expect.stringContaining('first charger')));
  expect(relay.devices()).toMatchObject([{ pushToken: FIXED_TOKEN }]);

  pushChannel.setPermission('denied');
  relay.emit({ title: 'second charger' });
  await until(() => expect(titlesIn(app)).toHaveLength(2));

  pushChannel.changeToken('another token');
  await until(() => expect(relay.calls().filter(({ path }) => path.includes('/rules/'))).toHaveLength(2));
  expect(relay.devices()).toMatchObject([{ pushToken: 'another token' }]);
  expect([pushChannel.shown.length, tray.buzzes.length]).toEqual([1, 0]);
});
