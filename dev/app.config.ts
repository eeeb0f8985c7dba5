import path from 'node:path';
import { type ExpoConfig, getConfig } from 'expo/config';

const rootDirectory = path.resolve(__dirname, '..');
const { exp } = getConfig(rootDirectory, { isPublicConfig: true, skipPlugins: true });

// Icons and plugins belong to the native build, which is made from the repository root.
const config: ExpoConfig = {
  name: exp.name,
  slug: exp.slug,
  scheme: exp.scheme,
  version: exp.version,
  orientation: exp.orientation,
  userInterfaceStyle: exp.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/logo.png' },
};

export default config;
