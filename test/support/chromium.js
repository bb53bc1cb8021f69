import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ||
  which.sync('chromium', { nothrow: true }) ||
  which.sync('chromium-browser', { nothrow: true });

export const LAUNCH_OPTIONS = executablePath ? { executablePath } : { channel: 'chrome' };
