import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import createConfig from '../../app.config';
import packageJson from '../../package.json';

import { REPOSITORY_ROOT } from './helpers/runExpo';

function setEnvironment(variables: Record<string, string>): void {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...variables });
}

afterEach(() => jest.restoreAllMocks());

test('has the default product and no assistant endpoint when the variables are empty', () => {
  setEnvironment({ AFTERTAKE_PREMIUM_PRODUCT_ID: '', AFTERTAKE_ASSISTANT_ENDPOINT: '' });

  expect(createConfig().extra).toEqual({ premiumProductId: 'app.aftertake.premium' });
});

test('takes the product and the assistant endpoint from the environment', () => {
  setEnvironment({
    AFTERTAKE_PREMIUM_PRODUCT_ID: 'com.example.pro',
    AFTERTAKE_ASSISTANT_ENDPOINT: 'https://assistant.example/v1',
  });

  expect(createConfig().extra).toEqual({
    premiumProductId: 'com.example.pro',
    assistantEndpoint: 'https://assistant.example/v1',
  });
});

test.each(['http://assistant.example', 'assistant.example'])('rejects the endpoint %s', (url) => {
  setEnvironment({ AFTERTAKE_ASSISTANT_ENDPOINT: url });

  expect(createConfig).toThrow('AFTERTAKE_ASSISTANT_ENDPOINT');
});

test('builds every patched module from source instead of using its precompiled binary', () => {
  const precompiledNames = readdirSync(path.join(REPOSITORY_ROOT, 'patches'))
    .map((fileName) => fileName.split('+')[0])
    .filter((name) =>
      existsSync(path.join(REPOSITORY_ROOT, 'node_modules', name, 'local-maven-repo')),
    );

  expect([...packageJson.expo.autolinking.buildFromSource].sort()).toEqual(precompiledNames.sort());
});
