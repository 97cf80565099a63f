import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, PropsWithChildren } from 'react';
import type { OpenSystemSettings } from '@/hooks/use-open-system-settings';
import type { WatchConnectivity } from '@/lib/analytics/utils/connectivity';
import type { AnalyticsSink } from '@/lib/analytics/utils/sink';
import type { Camera } from '@/lib/camera/camera';
import type { Thumbnailer } from '@/lib/catalog/catalog';
import type { Files } from '@/lib/catalog/files';
import type { FaceEngine } from '@/lib/faces/face-engine';
import type { PhotoLibrary, ShareSheet } from '@/lib/sharing/utils/destinations';
import type { SheetTextInput } from '@/lib/tagging/hooks/use-sheet-text-input';
import type { Pager } from '@/lib/viewer/hooks/use-pager';

/** Whatever differs between a phone and a browser. Each entry point builds its own. */
export interface Services {
    camera: Camera;
    files: Files;
    thumbnailer: Thumbnailer;
    faceEngine: FaceEngine;
    openSystemSettings: OpenSystemSettings;
    Pager: Pager;
    SheetTextInput: SheetTextInput;
    shareSheet: ShareSheet;
    photoLibrary: PhotoLibrary;
    watchConnectivity: WatchConnectivity;
    /** Without one, usage events stay in their queue. */
    analyticsSink?: AnalyticsSink;
    /** Provides the safe-area insets, in place of the system's. */
    SafeArea?: ComponentType<PropsWithChildren>;
    /** Added to every screen's options. */
    screenOptions?: NativeStackNavigationOptions;
    /** Wraps every screen. */
    ScreenFrame?: ComponentType<PropsWithChildren>;
}
