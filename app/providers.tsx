import { randomUUID } from 'expo-crypto';
import { type PropsWithChildren, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CatalogProvider } from '@/hooks/use-catalog';
import { OpenSystemSettingsProvider } from '@/hooks/use-open-system-settings';
import { AnalyticsProvider } from '@/lib/analytics/components/analytics-provider';
import { CameraServicesProvider } from '@/lib/camera/hooks/use-camera-services';
import { getOrOpenCatalog } from '@/lib/catalog/open-catalog';
import { SharingProvider } from '@/lib/sharing/components/sharing-provider';
import { SuggestionsProvider } from '@/lib/suggestions/components/suggestions-provider';
import { PagerProvider } from '@/lib/viewer/hooks/use-pager';
import { PhoneLanguage } from './phone-language';
import type { Services } from './services';

export function Providers({ services, children }: PropsWithChildren<{ services: Services }>) {
    const { files, thumbnailer, SafeArea = SafeAreaProvider } = services;
    const [catalog] = useState(() => getOrOpenCatalog({ files, thumbnailer, newId: randomUUID }));
    return (
        <GestureHandlerRootView>
            <SafeArea>
                <PhoneLanguage>
                    <CatalogProvider value={catalog}>
                        <OpenSystemSettingsProvider value={services.openSystemSettings}>
                            <AnalyticsProvider
                                sink={services.analyticsSink}
                                watchConnectivity={services.watchConnectivity}
                            >
                                <SharingProvider
                                    files={files}
                                    shareSheet={services.shareSheet}
                                    photoLibrary={services.photoLibrary}
                                >
                                    <SuggestionsProvider engine={services.faceEngine}>
                                        <PagerProvider value={services.Pager}>
                                            <CameraServicesProvider value={services}>
                                                {children}
                                            </CameraServicesProvider>
                                        </PagerProvider>
                                    </SuggestionsProvider>
                                </SharingProvider>
                            </AnalyticsProvider>
                        </OpenSystemSettingsProvider>
                    </CatalogProvider>
                </PhoneLanguage>
            </SafeArea>
        </GestureHandlerRootView>
    );
}
