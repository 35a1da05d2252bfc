import { expect, it } from 'vitest';

import root from '../../package.json';
import relay from '../../relay/package.json';

// A git install takes the root package, so there the relay runs on the root's dependencies.
it('gives a git install the versions that the relay is tested with', () => {
  const shared = Object.entries(root.dependencies).filter(([name]) => name in relay.dependencies);
  expect(relay.dependencies).toMatchObject(Object.fromEntries(shared));
  expect(relay.engines).toEqual(root.engines);
});

it.each([root, relay])(
  'leaves npm to install what cannot be bundled, and no workspace, for $name',
  ({ dependencies }) => {
    const names = Object.keys(dependencies);
    expect(names).toEqual(expect.arrayContaining(['@electric-sql/pglite', 'fs-native-extensions']));
    expect(names.filter((name) => name.startsWith('@kkachi/'))).toEqual([]);
  },
);
