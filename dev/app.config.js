import shipped from '../app.config.js';

const { name, slug, scheme, version, userInterfaceStyle, platforms } = shipped;

export default {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  extra: { ...shipped.extra, contactEmail: 'hello@porchglow.test' },
  platforms: [...platforms, 'web'],
};
