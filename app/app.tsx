import '@/global.css';
import { PortalHost } from '@rn-primitives/portal';
import { useEffect, useState } from 'react';
import { ToastHost } from '@/components/toasts';
import { loadSettings } from '@/stores/settings';
import { CatalogGate } from './catalog-gate';
import { Navigator } from './navigator';
import { Providers } from './providers';
import type { Services } from './services';

export function App({ services }: { services: Services }) {
    const [hasSettings, setHasSettings] = useState(false);
    useEffect(() => {
        loadSettings().then(() => setHasSettings(true));
    }, []);
    if (!hasSettings) return null;

    return (
        <Providers services={services}>
            <CatalogGate>
                <Navigator
                    screenOptions={services.screenOptions}
                    ScreenFrame={services.ScreenFrame}
                />
            </CatalogGate>
            <PortalHost />
            <ToastHost />
        </Providers>
    );
}
