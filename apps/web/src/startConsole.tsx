import { i18n } from '@drumbun/mobile/src/i18n/i18n';
import { Root } from '@drumbun/mobile/src/Root';
import type { Services } from '@drumbun/mobile/src/services/Services';
import { registerRootComponent } from 'expo';
import './console.css';

const webOnlyRoutes = require.context('../routes', true, /\.tsx$/);

export function startConsole(services: Services) {
  i18n.on('languageChanged', (language) => (document.documentElement.lang = language));
  document.addEventListener('keydown', pressByKeyboard, { capture: true });
  registerRootComponent(() => <Root services={services} extraRoutes={webOnlyRoutes} />);
}

/** react-native-web leaves out Space on choices and Enter on links that are not anchors. */
function pressByKeyboard(event: KeyboardEvent) {
  const pressable = { ' ': '[role=checkbox], [role=radio], [role=tab]', Enter: 'div[role=link]' }[
    event.key
  ];
  if (!pressable || !(event.target instanceof HTMLElement) || !event.target.matches(pressable))
    return;
  event.preventDefault();
  event.target.click();
}
