import { randomUUID } from 'expo-crypto';
import { type PropsWithChildren, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CatalogProvider } from '@/hooks/use-catalog';
import { OpenSystemSettingsProvider } from '@/hooks/use-open-system-settings';
import { openCatalog } from '@/lib/catalog/open-catalog';
import { SuggestionsProvider } from '@/lib/suggestions/components/suggestions-provider';
import { PhoneLanguage } from './phone-language';
import type { Services } from './services';

export function Providers({ services, children }: PropsWithChildren<{ services: Services }>) {
    const { files, thumbnailer, SafeArea = SafeAreaProvider } = services;
    const [catalog] = useState(() => openCatalog({ files, thumbnailer, newId: randomUUID }));
    return (
        <GestureHandlerRootView>
            <SafeArea>
                <PhoneLanguage>
                    <CatalogProvider value={catalog}>
                        <OpenSystemSettingsProvider value={services.openSystemSettings}>
                            <SuggestionsProvider engine={services.faceEngine}>
                                {children}
                            </SuggestionsProvider>
                        </OpenSystemSettingsProvider>
                    </CatalogProvider>
                </PhoneLanguage>
            </SafeArea>
        </GestureHandlerRootView>
    );
}
