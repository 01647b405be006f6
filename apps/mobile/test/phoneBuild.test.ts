import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import metroConfig from '../metro.config';

jest.mock('@react-native/metro-config', () => ({
  getDefaultConfig: () => ({}),
  mergeConfig: (_defaultConfig, config) => config,
}));

it('has Metro evaluate every store before hydrateStores runs', async () => {
  const { transform } = await metroConfig.transformer.getTransformOptions();

  expect(transform.inlineRequires).toBe(false);
});

it('registers every font on iOS', () => {
  const textFontNames = readdirSync(join(__dirname, '../assets/fonts')).filter((name) =>
    name.endsWith('.ttf')
  );

  const infoPlist = readFileSync(join(__dirname, '../ios/Kinrelay/Info.plist'), 'utf8');

  expect(infoPlist.match(/[\w-]+\.ttf/g).sort()).toEqual([
    ...textFontNames,
    'MaterialDesignIcons.ttf',
  ]);
});
