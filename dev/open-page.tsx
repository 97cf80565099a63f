import './stand-ins/phone.css';
import { registerRootComponent } from 'expo';
import { App } from '@/app/app';
import type { Services } from '@/app/services';
import { APP_ADDRESS } from './addresses';
import { createHandle } from './handle';
import { SimulatorPage } from './panel/simulator-page';
import { serveFileUris } from './stand-ins/files';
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
    history.replaceState(null, '', APP_ADDRESS);
    document.body.classList.add('phone');
    enableWheelPinch();
    registerRootComponent(() => <App services={services} />);
}
