import '@/global.css';
import { PortalHost } from '@rn-primitives/portal';
import { useEffect, useState } from 'react';
import { DialogUnderlay } from '@/components/dialog-underlay';
import { ToastHost } from '@/components/toasts';
import { FirstRunCard } from '@/lib/settings/components/first-run-card';
import { TagSheetHost } from '@/lib/tagging/components/tag-sheet-host';
import { loadSettings, useSettings } from '@/stores/settings';
import { CatalogGate } from './catalog-gate';
import { Navigator } from './navigator';
import { Providers } from './providers';
import type { Services } from './services';

export function App({ services }: { services: Services }) {
    const [hasSettings, setHasSettings] = useState(false);
    useEffect(() => {
        loadSettings().then(() => setHasSettings(true));
    }, []);
    const onboardingSeen = useSettings((settings) => settings.onboardingSeen);
    if (!hasSettings) return null;

    return (
        <Providers services={services}>
            <DialogUnderlay>
                <CatalogGate>
                    {onboardingSeen ? (
                        <TagSheetHost TextInput={services.SheetTextInput}>
                            <Navigator
                                screenOptions={services.screenOptions}
                                ScreenFrame={services.ScreenFrame}
                            />
                        </TagSheetHost>
                    ) : (
                        <FirstRunCard />
                    )}
                </CatalogGate>
            </DialogUnderlay>
            <PortalHost />
            <ToastHost />
        </Providers>
    );
}
