import shipped from '../app.config.js';

const { name, slug, scheme, version, userInterfaceStyle, platforms, extra } = shipped;

export default {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  extra,
  platforms: [...platforms, 'web'],
};
