import './stand-ins/phone.css';
import { registerRootComponent } from 'expo';
import { App } from '@/app/app';
import type { Services } from '@/app/services';
import { createHandle } from './handle';
import { SimulatorPage } from './panel/simulator-page';
import { serveFileUris } from './stand-ins/files';
import { enableHorizontalWheelScroll } from './stand-ins/horizontal-wheel';
import { enableWheelPinch } from './stand-ins/mouse-pinch';

/** Shows what the page's address asks for (addresses.ts). */
export function openPage(services: Services): void {
    const app = new URLSearchParams(location.search).get('app');
    if (app === null) {
        registerRootComponent(SimulatorPage);
        return;
    }
    window.cubbyroll = createHandle(services, () => launch(services));
    if (app !== 'closed') launch(services);
}

async function launch(services: Services) {
    await serveFileUris();
    markAppLaunchedInUrl();
    document.body.classList.add('phone');
    enableWheelPinch();
    enableHorizontalWheelScroll();
    registerRootComponent(() => <App services={services} />);
}

/** Clears `app=closed`, so that a reload launches the app. Other parameters are kept. */
function markAppLaunchedInUrl() {
    const url = new URL(location.href);
    url.searchParams.set('app', '');
    history.replaceState(null, '', url);
}
