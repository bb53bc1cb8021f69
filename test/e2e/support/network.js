import { testStack } from '../../support/testStack.js';

export const toServer = ({ port }) => Number(port) !== testStack.ports.app;

function followAirplaneMode() {
  Object.defineProperty(navigator, 'onLine', {
    get: () => !localStorage.getItem('airplaneMode'),
    configurable: true,
  });
  navigator.connection.dispatchEvent(new Event('change'));
}

/** Like the real thing, it leaves the app's own code in reach, so the app can restart in it. */
export async function setAirplaneMode({ page }, isOn) {
  if (isOn) {
    await page.route(toServer, (route) => route.abort('internetdisconnected'));
    await page.addInitScript(followAirplaneMode);
  } else {
    await page.unroute(toServer);
  }
  await page.evaluate((value) => localStorage.setItem('airplaneMode', value), isOn ? 'on' : '');
  await page.evaluate(followAirplaneMode);
}
