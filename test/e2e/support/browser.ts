import which from 'which';

export const launchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ?? which.sync('chromium-browser', { nothrow: true }) ?? which.sync('chromium'),
  args: ['--disable-gpu', '--disable-quic'],
};

export const VIEWPORTS = {
  landscape: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};
